import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { FindingStep, OfferTerms } from '@/api/generated/api.schemas';
import { Banner, Button, Chip, Column, ListRow, Row, Sheet, Text } from '@/components/ui';
import { joinFacts } from '@/lib/text';
import { spacing } from '@/theme';

import { useWriter } from '../draft/WriterContext';

export function StepQuestion({ question, detail }: { question: string; detail?: string }) {
  return (
    <Column gap="xs" style={{ marginTop: spacing.sm }}>
      <Text variant="heading">{question}</Text>
      {detail ? <Text color="foregroundMuted">{detail}</Text> : null}
    </Column>
  );
}

/** The step's warnings. Its errors show under their inputs. */
export function StepWarnings({ step }: { step: FindingStep }) {
  return useWriter()
    .draft.findings.filter((finding) => finding.step === step && finding.severity === 'warning')
    .map(({ code, message }) => <Banner key={code} tone="warning" title={message} />);
}

export interface Shortcut {
  label: string;
  onPress: () => void;
}

/** Chips that fill the input above them with a usual value. */
export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }) {
  return (
    <Row wrap gap="none" style={{ columnGap: spacing.sm, marginTop: -spacing.xs }}>
      {shortcuts.map((shortcut) => (
        <Chip key={shortcut.label} {...shortcut} />
      ))}
    </Row>
  );
}

interface TermRowProps {
  title: string;
  describeTerms: (terms: OfferTerms) => string;
  /** Follows the summary, for what the server derives from the term. */
  detail?: string | false | null;
  leading?: ReactNode;
  /** Prefixes of the paths that the sheet edits, so that a finding about one of them opens it. */
  fieldPrefixes: string[];
  children: ReactNode;
}

/** A rarer term: a row that sums it up, and a sheet that edits it. */
export function TermRow({ title, describeTerms, detail, leading, fieldPrefixes, children }: TermRowProps) {
  const { draft, form, targetField } = useWriter();
  const isOwnField = (field: string) => fieldPrefixes.some((prefix) => field.startsWith(prefix));
  const [isOpen, setIsOpen] = useState(targetField !== null && isOwnField(targetField));
  const summary = useWatch({ control: form.control, compute: describeTerms });
  const error = draft.findings.find(({ severity, field }) => severity === 'error' && isOwnField(field));
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        subtitle={error?.message ?? joinFacts(summary, detail)}
        subtitleColor={error && 'negative'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          {children}
        </Sheet>
      )}
    </>
  );
}
