import { View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { Button, Column, confirmAction, Row, showError, Text } from '@/components/ui';
import { isFailed, listUnsentMutations, type QueuedMutation } from '@/offline/queuedMutation';
import { useMutationQueue, useQueueSelector } from '@/offline/useMutationQueue';
import { createStylesHook, radii, spacing } from '@/theme';

function describeFailure({ state, operation }: QueuedMutation): string {
  if (state.status !== 'rejected') return 'This was changed on another device, so that version was kept.';
  const deletedMessage =
    operation === 'create' ? 'Its transaction was deleted.' : 'This was deleted on another device.';
  return getErrorMessage(new ApiError(null, state.code, state.code, state.fields), {
    not_found: deletedMessage,
  });
}

/** Says why the record's change was not saved, and what can be done. Renders nothing without a failure. */
export function SyncFailureNotice({ recordId }: { recordId: string }) {
  const styles = useStyles();
  const queue = useMutationQueue();
  const mutation = useQueueSelector((mutations) => listUnsentMutations(mutations, recordId).find(isFailed));
  if (!mutation) return null;
  const { title, summary, operation, state } = mutation;

  async function discardChange() {
    const isConfirmed = await confirmAction({
      title: 'Discard your change?',
      message: operation === 'create' ? `“${title}” and anything added to it will be removed.` : summary,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(recordId).catch(showError);
  }

  return (
    <View role="alert" style={styles.notice}>
      <Column gap="xs">
        <Text variant="captionMedium" color="negative">
          {describeFailure(mutation)}
        </Text>
        <Text variant="caption" color="foregroundDefault">{`Your change: ${summary}`}</Text>
      </Column>
      <Row wrap gap="xl">
        <Button
          variant="link"
          label={state.status === 'conflict' ? 'Apply mine' : 'Try again'}
          onPress={() => queue.retry(recordId).catch(showError)}
        />
        <Button variant="link" label="Discard" onPress={discardChange} />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    marginBottom: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceNested,
  },
}));
