import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { useCurrentUser } from '@/api/currentUser';
import type { MlsConnection } from '@/api/generated/api.schemas';
import {
  Button,
  confirmAction,
  DetailSkeleton,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  navigateBack,
  QueryBoundary,
  Row,
  Screen,
  Section,
  showError,
  showFailure,
  showSuccess,
  StackHeader,
  SummaryCard,
  Tag,
  Text,
  ValueRow,
} from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { getConnectionTag, TEST_FAILURE_TEXTS, VENDORS } from '../connectionDisplay';
import {
  useDeleteMlsConnectionMutation,
  useLinkUnlinkedMembersMutation,
  useMlsConnectionQuery,
  useTestMlsConnectionMutation,
} from '../hooks/useMlsSettings';

export function MlsConnectionScreen() {
  const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
  const query = useMlsConnectionQuery(connectionId);
  const testMutation = useTestMlsConnectionMutation(connectionId);

  function runTest() {
    testMutation.mutate(undefined, {
      onSuccess: ({ testFailure }) =>
        testFailure
          ? showFailure(TEST_FAILURE_TEXTS[testFailure].problem)
          : showSuccess('The connection works'),
      onError: (error) => showError(error),
    });
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit connection"
      onPress={() => router.push(`/admin/mls/${connectionId}/edit`)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={query.data?.name} action={query.data && editButton} />}
      footer={
        query.data && (
          <Button
            label="Test connection"
            icon={PlugZap}
            isLoading={testMutation.isPending}
            onPress={runTest}
          />
        )
      }
      onRefresh={query.refetch}
      offlineMessage="Testing and changes need a connection."
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(connection) => (
          <>
            <TestResultCard connection={connection} />
            <MembersSection connection={connection} />
            <SettingsSection connection={connection} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TestResultCard({ connection }: { connection: MlsConnection }) {
  const { timezone } = useCurrentUser().office;
  const { testedAt, testFailure } = connection;
  if (testedAt === null) {
    return (
      <SummaryCard
        label="Connection"
        sentence="Saved. Test it to see whether the MLS accepts these settings."
      />
    );
  }
  const failureText = testFailure && TEST_FAILURE_TEXTS[testFailure];
  return (
    <SummaryCard
      label="Connection"
      sentence={failureText?.problem ?? 'The MLS answers and finds listings by number.'}
    >
      {failureText && <Text>{failureText.advice}</Text>}
      <Row wrap>
        <Tag {...getConnectionTag(connection)} />
        <Text variant="caption">Tested {formatInstant(testedAt, timezone)}</Text>
      </Row>
    </SummaryCard>
  );
}

function MembersSection({ connection }: { connection: MlsConnection }) {
  const linkMutation = useLinkUnlinkedMembersMutation(connection.id);

  async function linkEveryone() {
    const isConfirmed = await confirmAction({
      title: `Link everyone to ${connection.name}?`,
      message:
        'Members who are linked to another MLS stay with it. Check that your data license covers them all.',
      confirmLabel: 'Link everyone',
    });
    if (!isConfirmed) return;
    linkMutation.mutate(undefined, {
      onSuccess: ({ memberCount }) => showSuccess(`${formatCount(memberCount, 'member')} linked`),
      onError: (error) => showError(error),
    });
  }

  return (
    <Section title="Who uses it">
      <ListGroup>
        <ListRow
          title={
            connection.memberCount === 0
              ? 'Nobody is linked yet'
              : `${formatCount(connection.memberCount, 'member')} linked`
          }
          subtitle="Choose each agent’s MLS and member ID"
          leading={<IconTile icon={Users} />}
          onPress={() => router.push('/admin/mls/members')}
        />
        <ListRow
          title="Link everyone without an MLS"
          leading={<IconTile icon={UserPlus} />}
          onPress={linkEveryone}
        />
      </ListGroup>
    </Section>
  );
}

function SettingsSection({ connection }: { connection: MlsConnection }) {
  const deleteMutation = useDeleteMlsConnectionMutation(connection.id);

  async function disconnect() {
    const isConfirmed = await confirmAction({
      title: `Disconnect ${connection.name}?`,
      message:
        'Its members can no longer fill in from an MLS number. Existing offers and transactions keep their details.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess() {
        showSuccess(`${connection.name} disconnected`);
        navigateBack();
      },
      onError: (error) => showError(error),
    });
  }

  return (
    <Section title="Settings">
      <ListGroup>
        <ValueRow label="Provider" value={VENDORS[connection.vendor].label} />
        <ValueRow label="Sign-in" value={connection.tokenUrl ? 'Client ID and secret' : 'Access token'} />
        {connection.originatingSystemName ? (
          <ValueRow label="Originating system" value={connection.originatingSystemName} />
        ) : null}
        {connection.listingIdPrefix ? (
          <ValueRow label="Number prefix" value={connection.listingIdPrefix} />
        ) : null}
        <ListRow title="API address" subtitle={connection.baseUrl} />
      </ListGroup>
      <Button
        variant="destructive"
        label="Disconnect"
        isLoading={deleteMutation.isPending}
        onPress={disconnect}
      />
    </Section>
  );
}
