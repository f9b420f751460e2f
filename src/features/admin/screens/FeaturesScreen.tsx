import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/api/currentUser';
import { updateFeatures } from '@/api/generated/api';
import type { Features } from '@/api/generated/api.schemas';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  Switch,
  Text,
} from '@/components/ui';

import { FEATURE_TOGGLES } from '../featureToggles';
import { useRefetchAll } from '../hooks/adminQueries';

export function FeaturesScreen() {
  const { name, features } = useCurrentUser().brokerage;
  const refetchAll = useRefetchAll();
  const change = useMutation({
    mutationFn: (toggles: Partial<Features>) => updateFeatures(toggles).then(refetchAll),
    onSuccess: () => showSuccess('Saved for everyone'),
    onError: (error) => showError(error),
  });
  const shownFeatures = change.isPending ? { ...features, ...change.variables } : features;

  return (
    <Screen header={<StackHeader title="Features" />} offlineMessage="Changing these needs a connection.">
      <Text color="foregroundMuted">
        A change reaches everyone at {name} right away. Turning a feature off hides it and deletes nothing.
      </Text>
      <ListGroup>
        {FEATURE_TOGGLES.map(({ feature, title, description, icon }) => (
          <ListRow
            key={feature}
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} />}
            action={
              <Switch
                label={title}
                value={shownFeatures[feature]}
                onChange={(isEnabled) => change.mutate({ [feature]: isEnabled })}
              />
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
