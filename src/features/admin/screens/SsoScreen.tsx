import { router } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import type { SsoSettings } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  type ButtonProps,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { formatInstant } from '@/lib/dates';

import { CheckMark } from '../components/CheckMark';
import { useSsoSettingsQuery } from '../hooks/adminQueries';
import { useSsoActions } from '../hooks/useSsoActions';
import { PROTOCOL_OPTIONS } from '../ssoText';

const openConnection = () => router.push('/admin/sso/provider');

export function SsoScreen() {
  const { timezone } = useCurrentUser().office;
  const query = useSsoSettingsQuery();
  const { runTest, confirmChange, isWorking, freshSignInSheet } = useSsoActions();

  function getNextAction({ isEnforced, connection }: SsoSettings): ButtonProps {
    if (isEnforced)
      return { label: 'Turn off', variant: 'destructive', onPress: () => confirmChange('turnOff') };
    if (!connection) return { label: 'Connect your provider', onPress: openConnection };
    if (!connection.testedAt) return { label: 'Run a test sign-in', onPress: runTest };
    return { label: 'Turn on for everyone', onPress: () => confirmChange('turnOn') };
  }

  return (
    <Screen
      header={<StackHeader title="Single sign-on" />}
      onRefresh={query.refetch}
      offlineMessage="Changing this needs a connection."
      footer={query.data && <Button {...getNextAction(query.data)} isLoading={isWorking} />}
    >
      <QueryBoundary query={query}>
        {({ isEnforced, connection }) => (
          <>
            <SummaryCard
              label={isEnforced ? 'On' : 'Off'}
              sentence={
                isEnforced
                  ? 'Everyone signs in with their work account. Your provider decides who gets in.'
                  : 'Let members sign in with their work account instead of a Dormer password.'
              }
            />
            {connection?.lastErrorAt &&
              new Date(connection.lastErrorAt) > new Date(connection.lastSuccessAt ?? 0) && (
                <Banner
                  tone="negative"
                  title={`A sign-in failed ${formatInstant(connection.lastErrorAt, timezone)}`}
                  message={connection.lastError ?? undefined}
                />
              )}
            <ListGroup>
              <ListRow
                title="Connect your provider"
                subtitle={
                  PROTOCOL_OPTIONS.find(({ value }) => value === connection?.protocol)?.label ??
                  'OpenID Connect, SAML or OAuth 2'
                }
                leading={<CheckMark isChecked={connection !== null} />}
                onPress={isEnforced ? undefined : openConnection}
              />
              <ListRow
                title="Pass a test sign-in"
                subtitle={
                  connection?.testedAt
                    ? `Passed ${formatInstant(connection.testedAt, timezone)}`
                    : 'As yourself. Nothing changes for anyone else'
                }
                leading={<CheckMark isChecked={Boolean(connection?.testedAt)} />}
                onPress={connection && !isWorking ? runTest : undefined}
              />
              <ListRow
                title="Turn it on"
                subtitle={
                  isEnforced ? 'Dormer passwords no longer work' : 'Dormer passwords then stop working'
                }
                leading={<CheckMark isChecked={isEnforced} />}
              />
            </ListGroup>
            {connection && !isEnforced && (
              <Button variant="link" label="Remove provider" onPress={() => confirmChange('remove')} />
            )}
          </>
        )}
      </QueryBoundary>
      {freshSignInSheet}
    </Screen>
  );
}
