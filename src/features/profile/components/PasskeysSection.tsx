import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { addPasskey, startPasskeyRegistration } from '@/api/generated/api';
import type { Passkey } from '@/api/generated/api.schemas';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  RowsSkeleton,
  Section,
  showError,
  showSuccess,
  Text,
} from '@/components/ui';
import { getDevice } from '@/device';
import { createPasskey, useFreshSignIn } from '@/features/auth';
import { formatInstant } from '@/lib/dates';

import { PasskeySheet } from './PasskeySheet';
import { usePasskeysQuery, useSecurityRefetch } from '../hooks/securityQueries';

const ERROR_MESSAGES = {
  passkey_unavailable:
    'Your phone didn’t make a passkey. It may have one for Dormer already, or no screen lock.',
  invalid_passkey: 'That passkey couldn’t be verified. Try again.',
};

export function PasskeysSection() {
  const { timezone } = useCurrentUser().office;
  const query = usePasskeysQuery();
  const freshSignIn = useFreshSignIn();
  const refetchSecurity = useSecurityRefetch();
  const [selectedPasskey, setSelectedPasskey] = useState<Passkey | null>(null);
  const registration = useMutation({
    async mutationFn() {
      const attestation = await createPasskey(await freshSignIn.run(startPasskeyRegistration));
      if (!attestation) return;
      await addPasskey(attestation);
      await refetchSecurity();
      showSuccess('Passkey added');
    },
    onError: (error) => showError(error, ERROR_MESSAGES),
  });

  return (
    <Section title="Passkeys">
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <Text color="foregroundMuted">
              Sign in with your face, fingerprint or screen lock. Nothing to type.
            </Text>
          ) : (
            <ListGroup>
              {passkeys.map((passkey) => (
                <ListRow
                  key={passkey.id}
                  title={passkey.name}
                  subtitle={
                    passkey.lastUsedAt
                      ? `Used ${formatInstant(passkey.lastUsedAt, timezone)}`
                      : `Added ${formatInstant(passkey.createdAt, timezone)}`
                  }
                  leading={<IconTile icon={ScanFace} />}
                  onPress={() => setSelectedPasskey(passkey)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {query.hasNextPage && <Button variant="link" label="Show more" onPress={query.fetchNextPage} />}
      {getDevice().passkeys.isSupported() ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a passkey"
          isLoading={registration.isPending}
          onPress={() => registration.mutate()}
        />
      ) : (
        <Text variant="caption">Passkeys can’t be added on this phone.</Text>
      )}
      {selectedPasskey && <PasskeySheet passkey={selectedPasskey} onClose={() => setSelectedPasskey(null)} />}
      {freshSignIn.sheet}
    </Section>
  );
}
