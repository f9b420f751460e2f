import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/api/currentUser';
import { confirmDncImport, declineDncImport } from '@/api/generated/api';
import type { DncImport } from '@/api/generated/api.schemas';
import { Banner, Button, Card, showError, Text } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { capitalize, formatCount } from '@/lib/text';

import { ProgressCard } from './ProgressCard';
import { isImportRunning, useRefetchDnc } from '../hooks/dncQueries';

const DECISION_ERROR_MESSAGES = {
  import_not_confirmable: 'This file is no longer waiting. Upload it again.',
};

export function NationalImportStatus({ dncImport }: { dncImport: DncImport }) {
  const { timezone } = useCurrentUser().office;
  const { fileName, progressPercent, phoneNumberCount, areaCodeCount } = dncImport;
  const uploadedAt = capitalize(formatInstant(dncImport.createdAt, timezone));

  if (isImportRunning(dncImport)) {
    return <ProgressCard label="Importing" fileName={fileName} fraction={progressPercent / 100} />;
  }
  if (dncImport.needsConfirmation) return <CountDropCard dncImport={dncImport} />;
  return dncImport.status === 'completed' ? (
    <Banner
      tone="positive"
      title={`Imported ${formatCount(phoneNumberCount, 'number')} in ${formatCount(areaCodeCount, 'area code')}`}
      message={uploadedAt}
    />
  ) : (
    <Banner
      tone="negative"
      title="The last file wasn’t imported"
      message={`${dncImport.failureReason} Your list hasn’t changed.\n${uploadedAt}`}
    />
  );
}

function CountDropCard({ dncImport }: { dncImport: DncImport }) {
  const refetchDnc = useRefetchDnc();
  const options = {
    onError: (error: Error) => showError(error, DECISION_ERROR_MESSAGES),
    onSettled: () => refetchDnc(),
  };
  const confirmation = useMutation({ mutationFn: () => confirmDncImport(dncImport.id), ...options });
  const rejection = useMutation({ mutationFn: () => declineDncImport(dncImport.id), ...options });

  return (
    <Card>
      <Text variant="subheading" color="warning" role="alert">
        This file has far fewer numbers
      </Text>
      <Text>{dncImport.failureReason} Nothing has changed yet.</Text>
      <Button
        compact
        variant="secondary"
        label="Keep the current list"
        isLoading={rejection.isPending}
        disabled={confirmation.isPending}
        onPress={() => rejection.mutate()}
      />
      <Button
        compact
        variant="destructive"
        label="Replace it anyway"
        isLoading={confirmation.isPending}
        disabled={rejection.isPending}
        onPress={() => confirmation.mutate()}
      />
    </Card>
  );
}
