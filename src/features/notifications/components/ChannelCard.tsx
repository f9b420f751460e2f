import type { ChannelSettings } from '@/api/generated/api.schemas';
import { Column, ListGroup, ListRow, Row, Switch, Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

import { useChannelSettingsMutation } from '../hooks/useNotificationSettings';

interface ChannelCardProps {
  settings: ChannelSettings;
  /** Why texts cannot be turned on, or `null` if they can. */
  smsUnavailableReason: string | null;
}

export function ChannelCard({ settings, smsUnavailableReason }: ChannelCardProps) {
  const mutation = useChannelSettingsMutation();
  const { kind, label, description, isTimeCritical } = settings;
  const { emailEnabled, smsEnabled } = mutation.isPending ? mutation.variables : settings;
  return (
    <ListGroup>
      <ListRow title={label} subtitle={description} />
      <ChannelRow
        channelName="Email"
        label={`Email: ${label}`}
        value={emailEnabled}
        onChange={(value) => mutation.mutate({ kind, emailEnabled: value, smsEnabled })}
      />
      {isTimeCritical && (
        <ChannelRow
          channelName="Text message"
          label={`Text message: ${label}`}
          value={smsEnabled && smsUnavailableReason === null}
          unavailableReason={smsUnavailableReason}
          onChange={(value) => mutation.mutate({ kind, emailEnabled, smsEnabled: value })}
        />
      )}
    </ListGroup>
  );
}

interface ChannelRowProps {
  channelName: string;
  label: string;
  value: boolean;
  unavailableReason?: string | null;
  onChange: (value: boolean) => void;
}

function ChannelRow({ channelName, label, value, unavailableReason, onChange }: ChannelRowProps) {
  return (
    <Row gap="md" style={{ minHeight: sizes.control, paddingVertical: spacing.sm }}>
      <Column fill gap="none">
        <Text>{channelName}</Text>
        {unavailableReason ? <Text variant="caption">{unavailableReason}</Text> : null}
      </Column>
      <Switch label={label} value={value} disabled={Boolean(unavailableReason)} onChange={onChange} />
    </Row>
  );
}
