import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { listResources } from '@/api/generated/api';
import type { Resource } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';
import {
  EmptyState,
  GridTile,
  IconButton,
  QueryBoundary,
  Screen,
  showError,
  StackHeader,
  TileGrid,
} from '@/components/ui';
import { getDevice } from '@/device';

import { ResourceEditor } from '../components/ResourceEditor';
import { ResourceSheet } from '../components/ResourceSheet';
import { formatHost, RESOURCE_ICONS } from '../resourceDisplay';

export function ResourcesScreen() {
  const { role, brokerage } = useCurrentUser();
  const isStaff = role !== 'agent';
  const [isEditing, setIsEditing] = useState(false);
  const query = useQuery({ queryKey: ['resources'], queryFn: async () => (await listResources()).items });
  const editButton = isStaff && Boolean(query.data?.length) && (
    <IconButton
      icon={isEditing ? Check : Pencil}
      label={isEditing ? 'Done editing' : 'Edit links'}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  function renderResources(resources: Resource[]) {
    if (resources.length === 0) {
      return (
        <EmptyState
          icon={Link}
          title="No links yet"
          message={
            isStaff
              ? 'Add the sites and apps that your agents should use.'
              : 'Your brokerage’s staff add approved sites here.'
          }
        />
      );
    }
    if (isEditing) return <ResourceEditor resources={resources} />;
    return (
      <TileGrid>
        {resources.map(({ id, title, url, iconKey }) => (
          <GridTile
            key={id}
            icon={RESOURCE_ICONS[iconKey].icon}
            title={title}
            subtitle={formatHost(url)}
            onPress={() => void getDevice().browser.openPage(url).catch(showError)}
          />
        ))}
      </TileGrid>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title="Resources" subtitle={`Approved by ${brokerage.name}`} action={editButton} />
      }
      footer={
        isStaff && (
          <OnlineAddButton
            label="Add a link"
            renderSheet={(closeSheet) => <ResourceSheet onClose={closeSheet} />}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{renderResources}</QueryBoundary>
    </Screen>
  );
}
