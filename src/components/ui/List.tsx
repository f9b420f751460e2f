import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createStylesHook, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** A tag or figure. A row with `onPress` and neither this nor `action` shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own before the row, such as a checkbox. */
  leadingAction?: ReactNode;
  /** A control of its own after the row, such as a button or switch. */
  action?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, titleColor, subtitleColor, leading, trailing, leadingAction, action, onPress } =
    props;
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress && !action ? <Icon icon={ChevronRight} /> : trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
      {onPress ? (
        <Touchable onPress={() => void onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. For a list that can be long, use `PagedList`. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A label with its value at the right, for a `ListGroup` of facts. */
export function ValueRow({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: ColorName;
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.valueRow}>
      <Text color="foregroundMuted">{label}</Text>
      <Text variant="bodyStrong" color={valueColor} align="right">
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leadingAction: { marginLeft: -spacing.md },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
