import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';

import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';
import { formatCount } from '@/lib/text';

import { getConnectionTag } from '../connectionDisplay';
import { useMlsConnectionsQuery } from '../hooks/useMlsSettings';

function openNewConnection() {
  router.push('/admin/mls/new');
}

export function MlsConnectionsScreen() {
  const query = useMlsConnectionsQuery();
  const addButton = (
    <IconButton icon={Plus} label="Connect an MLS" variant="primary" onPress={openNewConnection} />
  );
  return (
    <Screen scrolls={false} header={<StackHeader title="MLS connections" action={addButton} />}>
      <PagedList
        query={query}
        items={query.data}
        header={
          query.data?.length ? (
            <Text color="foregroundMuted">
              A linked agent types an MLS number, and the property and its required documents fill in.
            </Text>
          ) : null
        }
        renderItem={(connection) => (
          <ListRow
            title={connection.name}
            subtitle={`${formatCount(connection.memberCount, 'member')} linked`}
            leading={<IconTile icon={Database} />}
            trailing={<Tag {...getConnectionTag(connection)} />}
            onPress={() => router.push(`/admin/mls/${connection.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Database}
            title="No MLS connected"
            message="Connect yours, and offers fill in from an MLS number, with the documents that the listing requires."
            action={{ label: 'Connect an MLS', icon: Plus, onPress: openNewConnection }}
          />
        }
      />
    </Screen>
  );
}
