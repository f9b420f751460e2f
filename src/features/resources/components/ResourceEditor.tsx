import { useMutation, useQueryClient } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';

import { reorderResources } from '@/api/generated/api';
import type { Resource } from '@/api/generated/api.schemas';
import { IconButton, ListGroup, ListRow, Row, showError, Text } from '@/components/ui';

import { formatHost } from '../resourceDisplay';
import { ResourceSheet } from './ResourceSheet';

export function ResourceEditor({ resources }: { resources: Resource[] }) {
  const queryClient = useQueryClient();
  const [editedResource, setEditedResource] = useState<Resource | null>(null);
  const reorder = useMutation({
    mutationFn: (resourceIds: string[]) => reorderResources({ resourceIds }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['resources'] }),
    onError: (error) => showError(error),
  });

  function moveResource({ id }: Resource, index: number) {
    const resourceIds = resources.map((resource) => resource.id).filter((otherId) => otherId !== id);
    resourceIds.splice(index, 0, id);
    reorder.mutate(resourceIds);
  }

  return (
    <>
      <Text color="foregroundMuted">Tap a link to edit it. Agents see them in this order.</Text>
      <ListGroup>
        {resources.map((resource, index) => (
          <ListRow
            key={resource.id}
            title={resource.title}
            subtitle={formatHost(resource.url)}
            onPress={() => setEditedResource(resource)}
            action={
              <Row gap="none">
                <IconButton
                  variant="plain"
                  icon={ArrowUp}
                  label={`Move ${resource.title} up`}
                  disabled={index === 0 || reorder.isPending}
                  onPress={() => moveResource(resource, index - 1)}
                />
                <IconButton
                  variant="plain"
                  icon={ArrowDown}
                  label={`Move ${resource.title} down`}
                  disabled={index === resources.length - 1 || reorder.isPending}
                  onPress={() => moveResource(resource, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
      {editedResource && <ResourceSheet resource={editedResource} onClose={() => setEditedResource(null)} />}
    </>
  );
}
