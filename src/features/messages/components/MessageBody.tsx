import { View } from 'react-native';

import type { MessagePreview } from '@/api/generated/api.schemas';
import { Column, Divider, FigureTiles, Text, ValueRow } from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { createStylesHook, radii, spacing } from '@/theme';

type MessageBodyProps = Pick<MessagePreview, 'channel' | 'recipient' | 'content' | 'body'>;

/** A message as its recipient reads it. */
export function MessageBody({ channel, recipient, content, body }: MessageBodyProps) {
  const styles = useStyles();
  if (channel === 'sms') {
    return (
      <Column gap="none">
        <ValueRow label="To" value={formatPhone(recipient)} />
        <View style={styles.bubble}>
          <Text color="foregroundStrong">{body}</Text>
        </View>
      </Column>
    );
  }
  return (
    <Column style={styles.email}>
      <Column gap="none">
        <Text variant="bodyStrong">{content.subject}</Text>
        <Text variant="caption">{`To ${recipient}`}</Text>
      </Column>
      <Divider />
      <Text variant="subheading">{content.heading}</Text>
      <Text>{`${content.greeting}\n${content.introduction}`}</Text>
      {content.figures.length > 0 && (
        <FigureTiles figures={content.figures.map(({ value, label }) => ({ value: String(value), label }))} />
      )}
      {content.quotes.map(({ text, caption }, index) => (
        <View key={index} style={styles.quote}>
          <Text>{`“${text}”`}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
      ))}
      {content.vendors.map(({ id, name, categoryLabel, contactLines }) => (
        <View key={id} style={styles.vendor}>
          <Text variant="captionMedium" color="accent">
            {categoryLabel}
          </Text>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">{contactLines.join('\n')}</Text>
        </View>
      ))}
      {content.note && <Text>{content.note}</Text>}
      {content.reviewUrl && <Text color="accent">{`Write a review: ${content.reviewUrl}`}</Text>}
      <Text variant="caption">Your signature, office address and an unsubscribe link follow.</Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  email: { padding: spacing.md, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.outline },
  bubble: {
    marginRight: spacing.xl,
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.tag,
    backgroundColor: colors.surfaceNested,
  },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderColor: colors.accent },
  vendor: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.surfaceNested },
}));
