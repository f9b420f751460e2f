import { useMutation } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { createRecoveryCodes } from '@/api/generated/api';
import { Button, EmptyState, QueryBoundary, Screen, showError, StackHeader } from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';
import { formatCount } from '@/lib/text';

import { NewRecoveryCodes } from '../components/NewRecoveryCodes';
import { useSecurityFactorsQuery, useSecurityRefetch } from '../hooks/securityQueries';

export function RecoveryCodesScreen() {
  const factorsQuery = useSecurityFactorsQuery();
  const freshSignIn = useFreshSignIn();
  const creation = useMutation({
    mutationFn: () => freshSignIn.run(createRecoveryCodes),
    onSuccess: useSecurityRefetch(),
    onError: (error) => showError(error),
  });

  if (creation.data) return <NewRecoveryCodes codes={creation.data.codes} />;
  return (
    <Screen
      header={<StackHeader title="Recovery codes" />}
      offlineMessage="Creating codes needs a connection."
      footer={
        factorsQuery.data && (
          <Button label="Create new codes" isLoading={creation.isPending} onPress={() => creation.mutate()} />
        )
      }
    >
      <QueryBoundary query={factorsQuery}>
        {({ recoveryCodeCount }) => (
          <EmptyState
            icon={LifeBuoy}
            title={
              recoveryCodeCount > 0
                ? `You have ${formatCount(recoveryCodeCount, 'code')} left`
                : 'A way back in'
            }
            message={
              recoveryCodeCount > 0
                ? 'They can’t be shown again. If you create new ones, the old ones stop working.'
                : 'A recovery code stands in for your six-digit code, and lets you reset a forgotten password without an admin.'
            }
          />
        )}
      </QueryBoundary>
      {freshSignIn.sheet}
    </Screen>
  );
}
