import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { getErrorCode } from '@/api/errors';
import { lookUpAccountLink } from '@/api/generated/api';
import { Button, DetailSkeleton, EmptyState, QueryFallback, Screen } from '@/components/ui';

import { LinkPasswordForm, listResetFactors } from '../components/LinkPasswordForm';
import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';

/** Opened by the link in an invitation or a password reset email. */
export function AccountLinkScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const query = useQuery({ queryKey: ['account-link', token], queryFn: () => lookUpAccountLink({ token }) });
  const link = query.data;
  const goToSignIn = () => router.replace('/sign-in');

  if (link && (link.purpose === 'invitation' || listResetFactors(link.factors).length > 0)) {
    return <LinkPasswordForm token={token} link={link} onBack={goToSignIn} />;
  }
  return (
    <Screen
      offlineMessage="This link needs a connection."
      footer={<Button variant="secondary" label="Go to sign-in" onPress={goToSignIn} />}
    >
      {link ? (
        <EmptyState
          icon={ShieldAlert}
          title="Ask an admin to reset your sign-in"
          message={`An email alone isn’t enough to reset your password, and you have no authenticator, recovery code or passkey to use here. An admin at ${link.brokerageName} can send you a new invitation.`}
        />
      ) : getErrorCode(query.error) === 'link_expired' ? (
        <EmptyState
          icon={Link2Off}
          title="This link has expired"
          message="For a new one, enter your email at sign-in and tap “Forgot it, or never set one?”"
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} errorMessages={SIGN_IN_ERROR_MESSAGES} />
      )}
    </Screen>
  );
}
