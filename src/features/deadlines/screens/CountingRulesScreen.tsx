import { useQuery, useQueryClient } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { getCountingSettings, setOfficeCountingRule } from '@/api/generated/api';
import type { CountingOverride, OfficeCounting, StatePreset } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  Section,
  showSuccess,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';

import { CountingOverrideSheet } from '../components/CountingOverrideSheet';
import { describeOverride, NO_OVERRIDE } from '../countingOverride';

const COUNTING_SETTINGS_KEY = ['counting-rules'];

export function CountingRulesScreen() {
  const query = useQuery({ queryKey: COUNTING_SETTINGS_KEY, queryFn: () => getCountingSettings() });
  return (
    <Screen header={<StackHeader title="Counting rules" />} onRefresh={query.refetch}>
      <Text color="foregroundMuted">
        Each state has a preset for counting contract days. Change it where an office’s forms count
        differently. A signed contract’s own rule comes first, and existing timelines don’t change.
      </Text>
      <QueryBoundary query={query}>
        {({ offices, presets }) =>
          offices.map((office) => <OfficeRules key={office.officeId} office={office} presets={presets} />)
        }
      </QueryBoundary>
    </Screen>
  );
}

function OfficeRules({ office, presets }: { office: OfficeCounting; presets: StatePreset[] }) {
  const { officeId, officeName, states } = office;
  const queryClient = useQueryClient();
  const [editedPreset, setEditedPreset] = useState<StatePreset | null>(null);
  const [isChoosingState, setIsChoosingState] = useState(false);
  const findOverride = ({ stateCode }: StatePreset) => states.find((state) => state.stateCode === stateCode);

  async function saveRule({ stateCode }: StatePreset, override: CountingOverride) {
    queryClient.setQueryData(
      COUNTING_SETTINGS_KEY,
      await setOfficeCountingRule({ officeId, stateCode, ...override }),
    );
    showSuccess('Counting rule saved');
  }

  return (
    <Section
      title={officeName}
      action={{
        label: 'Add state',
        accessibilityLabel: `Add a state to ${officeName}`,
        onPress: () => setIsChoosingState(true),
      }}
    >
      <ListGroup>
        {presets.filter(findOverride).map((preset) => {
          const overrideText = describeOverride(findOverride(preset) ?? NO_OVERRIDE);
          return (
            <ListRow
              key={preset.stateCode}
              title={preset.stateName}
              subtitle={overrideText ?? preset.description}
              trailing={overrideText ? <Tag tone="accent" label="Office rule" /> : undefined}
              onPress={() => setEditedPreset(preset)}
            />
          );
        })}
      </ListGroup>
      {editedPreset && (
        <CountingOverrideSheet
          title={editedPreset.stateName}
          baseDescription={`Preset: ${editedPreset.description}`}
          override={findOverride(editedPreset) ?? NO_OVERRIDE}
          onSave={(override) => saveRule(editedPreset, override)}
          onClose={() => setEditedPreset(null)}
        />
      )}
      {isChoosingState && (
        <ActionSheet
          title="Choose a state"
          actions={presets.map((preset) => ({
            label: preset.stateName,
            icon: MapPin,
            onPress: () => setEditedPreset(preset),
          }))}
          onClose={() => setIsChoosingState(false)}
        />
      )}
    </Section>
  );
}
