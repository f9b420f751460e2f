import { useCurrentUser } from '@/api/currentUser';
import { deleteDncEntry } from '@/api/generated/api';
import type { DncEntry } from '@/api/generated/api.schemas';
import { RemoveButton } from '@/components/form';
import { Column, Sheet, showSuccess, Text } from '@/components/ui';
import { formatPhone } from '@/lib/phone';

import { formatEntryOrigin } from '../dncText';
import { useRefetchDnc } from '../hooks/dncQueries';

export function EntrySheet({ entry, onClose }: { entry: DncEntry; onClose: () => void }) {
  const { timezone } = useCurrentUser().office;
  const refetchDnc = useRefetchDnc();
  const phone = formatPhone(entry.phoneE164);

  async function removeEntry() {
    await deleteDncEntry(entry.id);
    onClose();
    showSuccess('Removed from the internal list');
    await refetchDnc();
  }

  return (
    <Sheet title={phone} onClose={onClose}>
      <Column gap="xs">
        <Text>{entry.reason ?? 'No reason was given.'}</Text>
        <Text variant="caption">{formatEntryOrigin(entry, timezone)}</Text>
      </Column>
      <RemoveButton
        label="Remove from list"
        question={`Remove ${phone}?`}
        consequence="Agents will no longer see this request. The audit log records that you removed it."
        onRemove={removeEntry}
      />
    </Sheet>
  );
}
