import { StyleSheet, View } from 'react-native';

import type { FormDetail } from '@/api/generated/api.schemas';
import { Text, Touchable } from '@/components/ui';
import type { PageSize } from '@/features/files';
import { createStylesHook, spacing } from '@/theme';

import { describeAssignment, describeField, findAssignment } from '../assignments';

const LABEL_SIZE_POINTS = 9;

interface FieldOverlayProps {
  detail: FormDetail;
  pageNumber: number;
  size: PageSize;
  /** Undefined while the map cannot be changed. */
  onSelect?: (fieldId: string) => void;
}

/** A box over each field of one page, which shows what goes in it. */
export function FieldOverlay({ detail, pageNumber, size, onSelect }: FieldOverlayProps) {
  const styles = useStyles();
  const scale = size.width / (detail.layout.pageSizes[pageNumber - 1]?.width ?? size.width);
  const fontSize = LABEL_SIZE_POINTS * scale;
  return (
    <View style={StyleSheet.absoluteFill}>
      {detail.layout.formFields
        .filter((field) => field.pageNumber === pageNumber)
        .map((field) => {
          const assignment = findAssignment(detail, field.id);
          const description = assignment ? describeAssignment(detail, assignment) : 'empty';
          const { left, top, width, height } = field;
          return (
            <Touchable
              key={field.id}
              aria-label={`${describeField(detail, field)}: ${description}`}
              disabled={!onSelect}
              hitSlop={spacing.xs}
              onPress={() => onSelect?.(field.id)}
              style={[
                styles.box,
                assignment ? styles.assigned : styles.unassigned,
                { left: left * scale, top: top * scale, width: width * scale, height: height * scale },
              ]}
            >
              {assignment && field.type !== 'checkbox' ? (
                <Text
                  color="paper"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={{ fontSize, lineHeight: fontSize * 1.2, paddingHorizontal: 2 * scale }}
                >
                  {description}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { position: 'absolute', justifyContent: 'center', overflow: 'hidden', borderRadius: 2 },
  assigned: { backgroundColor: colors.inkAccent },
  unassigned: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inkAccent },
}));
