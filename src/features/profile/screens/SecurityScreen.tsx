import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useCurrentUser } from '@/api/currentUser';
import type { Brokerage, SecurityFactors } from '@/api/generated/api.schemas';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  Section,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { formatCount } from '@/lib/text';

import { PasskeysSection } from '../components/PasskeysSection';
import { useSecurityFactorsQuery, useSecurityRefetch } from '../hooks/securityQueries';

function describeSignIn(
  brokerage: Brokerage,
  { hasAuthenticator, passkeyCount, recoveryCodeCount }: SecurityFactors,
) {
  if (brokerage.ssoEnforced) {
    return `You sign in with your ${brokerage.name} work account. A passkey works for a day after that.`;
  }
  const withPassword = `your password and ${hasAuthenticator ? 'a code from your authenticator' : 'an emailed code'}`;
  if (passkeyCount > 0) return `You sign in with a passkey, or with ${withPassword}.`;
  if (hasAuthenticator || recoveryCodeCount > 0) return `You sign in with ${withPassword}.`;
  return `You sign in with ${withPassword}. Add a passkey or recovery codes, so you can reset a forgotten password yourself.`;
}

export function SecurityScreen() {
  const { brokerage } = useCurrentUser();
  const factorsQuery = useSecurityFactorsQuery();

  return (
    <Screen
      header={<StackHeader title="Security" />}
      onRefresh={useSecurityRefetch()}
      offlineMessage="Changing these needs a connection."
    >
      <QueryBoundary query={factorsQuery}>
        {(factors) => (
          <>
            <SummaryCard label="Your sign-in" sentence={describeSignIn(brokerage, factors)} />
            <PasskeysSection />
            {!brokerage.ssoEnforced && <PasswordSection factors={factors} />}
            <ListGroup>
              <ListRow
                title="Signed-in devices"
                subtitle="Sign out a phone you no longer have"
                leading={<IconTile icon={MonitorSmartphone} />}
                onPress={() => router.push('/profile/devices')}
              />
            </ListGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PasswordSection({ factors: { hasAuthenticator, recoveryCodeCount } }: { factors: SecurityFactors }) {
  return (
    <Section title="Password and codes">
      <ListGroup>
        <ListRow
          title="Change password"
          leading={<IconTile icon={KeyRound} />}
          onPress={() => router.push('/profile/password')}
        />
        <ListRow
          title="Authenticator app"
          subtitle={hasAuthenticator ? 'On' : 'Off. Codes come by email'}
          subtitleColor={hasAuthenticator ? 'positive' : undefined}
          leading={<IconTile icon={Smartphone} />}
          onPress={() => router.push('/profile/authenticator')}
        />
        <ListRow
          title="Recovery codes"
          subtitle={recoveryCodeCount > 0 ? `${formatCount(recoveryCodeCount, 'code')} left` : 'None'}
          subtitleColor={recoveryCodeCount > 0 ? undefined : 'warning'}
          leading={<IconTile icon={LifeBuoy} />}
          onPress={() => router.push('/profile/recovery-codes')}
        />
      </ListGroup>
    </Section>
  );
}
