import FileLock from 'lucide-react-native/icons/file-lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { DocumentRule } from '@/api/generated/api.schemas';
import {
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  SummaryCard,
  Switch,
  Text,
} from '@/components/ui';

import { DocumentRuleSheet } from '../components/DocumentRuleSheet';
import { useDocumentRulesQuery, useReplaceDocumentRulesMutation } from '../hooks/useMlsSettings';

export function DocumentRulesScreen() {
  const query = useDocumentRulesQuery();
  const replaceMutation = useReplaceDocumentRulesMutation();
  const [editedIndex, setEditedIndex] = useState<number | 'new' | null>(null);
  const rules = (replaceMutation.isPending ? replaceMutation.variables : query.data?.rules) ?? [];

  function replaceRuleAt(index: number, rule: DocumentRule): DocumentRule[] {
    return rules.map((other, otherIndex) => (otherIndex === index ? rule : other));
  }

  function saveRules(nextRules: DocumentRule[]) {
    replaceMutation.mutate(nextRules, { onError: (error) => showError(error) });
  }

  async function saveEditedRule(rule: DocumentRule) {
    // The first rule that matches wins, so a new one goes before the general defaults.
    await replaceMutation.mutateAsync(
      typeof editedIndex === 'number' ? replaceRuleAt(editedIndex, rule) : [rule, ...rules],
    );
    showSuccess('Rule saved');
    setEditedIndex(null);
  }

  function removeEditedRule() {
    replaceMutation.mutate(
      rules.filter((_, index) => index !== editedIndex),
      {
        onSuccess: () => showSuccess('Rule removed', { onUndo: () => saveRules(rules) }),
        onError: (error) => showError(error),
      },
    );
    setEditedIndex(null);
  }

  const addButton = (
    <IconButton icon={Plus} label="Add a rule" variant="primary" onPress={() => setEditedIndex('new')} />
  );
  return (
    <Screen
      header={<StackHeader title="Required documents" action={query.data && addButton} />}
      onRefresh={query.refetch}
      offlineMessage="Changes need a connection."
    >
      <QueryBoundary query={query}>
        {() =>
          rules.length === 0 ? (
            <EmptyState
              icon={FileLock}
              title="No rules"
              message="Agents can leave any of a listing’s documents out of an offer."
              action={{ label: 'Add a rule', icon: Plus, onPress: () => setEditedIndex('new') }}
            />
          ) : (
            <>
              <SummaryCard
                label="From the MLS"
                sentence="When a listing attaches or names one of these, it goes with the offer and can’t be removed."
              />
              <ListGroup>
                {rules.map((rule, index) => (
                  <ListRow
                    key={index}
                    title={rule.title}
                    subtitle={rule.keywords.join(', ')}
                    onPress={() => setEditedIndex(index)}
                    action={
                      <Switch
                        label={`Require ${rule.title}`}
                        value={rule.isEnabled}
                        disabled={replaceMutation.isPending}
                        onChange={(isEnabled) => saveRules(replaceRuleAt(index, { ...rule, isEnabled }))}
                      />
                    }
                  />
                ))}
              </ListGroup>
              <Text variant="caption">
                A home built before 1978 always needs the lead-based paint disclosure, whatever these rules
                say.
              </Text>
            </>
          )
        }
      </QueryBoundary>
      {editedIndex !== null && (
        <DocumentRuleSheet
          rule={editedIndex === 'new' ? undefined : rules[editedIndex]}
          onSave={saveEditedRule}
          onRemove={removeEditedRule}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Screen>
  );
}
