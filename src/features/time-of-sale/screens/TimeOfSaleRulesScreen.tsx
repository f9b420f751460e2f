import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { listTimeOfSaleRules } from '@/api/generated/api';
import type { TimeOfSaleRule } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';
import { OnlineAddButton } from '@/components/OnlineAddButton';
import { EmptyState, ListRow, PagedList, Screen, StackHeader, Text } from '@/components/ui';
import { formatCount, joinFacts } from '@/lib/text';

import { RuleSheet } from '../components/RuleSheet';
import { RULES_QUERY_KEY } from '../hooks/timeOfSaleQueries';
import { CONDITION_LABELS, MILESTONE_LABELS } from '../labels';

function describeRule(rule: TimeOfSaleRule): string {
  return joinFacts(
    [rule.city ?? rule.county, rule.stateCode].filter(Boolean).join(', '),
    rule.condition !== 'always' && CONDITION_LABELS[rule.condition],
    rule.minAgeYears !== null && `${formatCount(rule.minAgeYears, 'year')} or older`,
    MILESTONE_LABELS[rule.milestone],
    !rule.required && 'Optional',
  );
}

export function TimeOfSaleRulesScreen() {
  const { office } = useCurrentUser();
  const query = usePagedQuery(RULES_QUERY_KEY, () => listTimeOfSaleRules());
  const [editedRule, setEditedRule] = useState<TimeOfSaleRule | null>(null);
  const isLocal = (rule: TimeOfSaleRule) => rule.stateCode === office.stateCode;
  const rules = query.data && [...query.data.filter(isLocal), ...query.data.filter((rule) => !isLocal(rule))];

  return (
    <Screen
      scrolls={false}
      header={<StackHeader title="Time-of-sale rules" />}
      footer={
        <OnlineAddButton label="Add rule" renderSheet={(closeSheet) => <RuleSheet onClose={closeSheet} />} />
      }
    >
      <PagedList
        query={query}
        items={rules}
        offlineMessage="Changing rules needs a connection."
        header={
          <Text color="foregroundMuted">
            Each rule adds a checklist item to matching transactions. The starting rules come from public
            pages, so check them with each city.
          </Text>
        }
        renderItem={(rule) => (
          <ListRow title={rule.label} subtitle={describeRule(rule)} onPress={() => setEditedRule(rule)} />
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title="No rules"
            message="Add what your cities require at a sale."
          />
        }
      />
      {editedRule && <RuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </Screen>
  );
}
