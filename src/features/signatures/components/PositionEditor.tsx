import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type SignerPosition, SignerPositionKind } from '@/api/generated/api.schemas';
import { Button, Column, FilterChips, Row, Text } from '@/components/ui';
import { PageList, type PageSize } from '@/features/files';
import { spacing } from '@/theme';

import { createPosition, isPositionOf, repeatOnEveryPage, type SignerReference } from '../positions';
import { describePages, KIND_LABELS } from '../signatureTexts';
import { EditablePositionBox, PositionBox } from './PositionBox';

// A finger that travels further is scrolling.
const MAX_TAP_DISTANCE = 8;
const KIND_OPTIONS = Object.values(SignerPositionKind).map((kind) => ({
  value: kind,
  label: KIND_LABELS[kind],
}));

interface PositionEditorProps {
  pageCount: number;
  getPagePath: (pageNumber: number) => string;
  signers: SignerReference[];
  /** The lines that the PDF already has, which cannot be moved. */
  fixedPositions: SignerPosition[];
  addedPositions: SignerPosition[];
  onChange: (addedPositions: SignerPosition[]) => void;
}

export function PositionEditor(props: PositionEditorProps) {
  const { pageCount, getPagePath, signers, fixedPositions, addedPositions, onChange } = props;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [kind, setKind] = useState<SignerPositionKind>('signature');
  const selectedSigner = signers[selectedIndex];
  const lastPosition = addedPositions.at(-1);
  const repeatedInitials =
    lastPosition?.kind === 'initials'
      ? repeatOnEveryPage(lastPosition, pageCount, [...fixedPositions, ...addedPositions])
      : [];
  const ownFixedPositions = fixedPositions.filter(
    (position) => selectedSigner && isPositionOf(position, selectedSigner),
  );
  const hint =
    selectedSigner && ownFixedPositions.length > 0 && addedPositions.length === 0
      ? `${selectedSigner.name} already signs on ${describePages(ownFixedPositions)}. Tap a page to add more, such as on a disclosure.`
      : 'Tap the page to add a box. Drag a box to move it, or tap it to remove it.';

  function renderOverlay(pageNumber: number, pageSize: PageSize) {
    const tapGesture = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .withTestId(`tap-page-${pageNumber}`)
      .onStart((point) => {
        if (selectedSigner)
          onChange([...addedPositions, createPosition(kind, selectedSigner, pageNumber, point, pageSize)]);
      });

    function renderBox(position: SignerPosition, index: number) {
      const signer = signers.find((candidate) => isPositionOf(position, candidate));
      if (!signer || position.pageNumber !== pageNumber) return null;
      const boxProps = {
        position,
        pageSize,
        signerName: signer.name,
        isHighlighted: signer === selectedSigner,
      };
      if (index < fixedPositions.length) return <PositionBox key={index} {...boxProps} />;
      return (
        <EditablePositionBox
          key={index}
          {...boxProps}
          onMove={(moved) => onChange(addedPositions.map((other) => (other === position ? moved : other)))}
          onRemove={() => onChange(addedPositions.filter((other) => other !== position))}
        />
      );
    }

    return (
      <>
        <GestureDetector gesture={tapGesture} touchAction="manipulation">
          <View collapsable={false} testID={`page-${pageNumber}`} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {[...fixedPositions, ...addedPositions].map(renderBox)}
      </>
    );
  }

  return (
    <>
      <Column gap="none" style={{ paddingHorizontal: spacing.lg }}>
        <FilterChips
          options={signers.map((signer, index) => ({ value: index, label: signer.name }))}
          value={selectedIndex}
          onChange={setSelectedIndex}
        />
        <FilterChips options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <Row style={{ minHeight: 44 }}>
          {repeatedInitials.length > 0 ? (
            <Button
              variant="link"
              label="Repeat these initials on every page"
              onPress={() => onChange([...addedPositions, ...repeatedInitials])}
            />
          ) : (
            <Text variant="caption">{hint}</Text>
          )}
        </Row>
      </Column>
      <PageList pageCount={pageCount} getPagePath={getPagePath} renderOverlay={renderOverlay} />
    </>
  );
}
