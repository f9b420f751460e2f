import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { setFormPrintedTerms } from '@/api/generated/api';
import type { FormDetail, TermCoverage } from '@/api/generated/api.schemas';
import {
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  showError,
  StackHeader,
  Switch,
  Text,
} from '@/components/ui';
import { capitalize } from '@/lib/text';

import { FormBoundary } from '../components/FormBoundary';
import { useStoreForm } from '../hooks/formQueries';

const TITLE = 'Terms it can state';

export function FormTermsScreen() {
  return <FormBoundary title={TITLE}>{(detail) => <TermLists detail={detail} />}</FormBoundary>;
}

function TermLists({ detail: { form, terms } }: { detail: FormDetail }) {
  const saving = useMutation({
    mutationFn: (termKeys: string[]) => setFormPrintedTerms(form.id, { termKeys }),
    onSuccess: useStoreForm(),
    onError: (error) => showError(error),
  });
  const savedKeys = terms.filter((term) => term.isPrinted).map((term) => term.key);
  const printedKeys = saving.isPending ? saving.variables : savedKeys;
  const printableTerms = terms.filter((term) => !term.hasField && term.canBePrinted);
  const missingTerms = terms.filter((term) => !term.hasField && !term.canBePrinted);
  const mappedTerms = terms.filter((term) => term.hasField);

  function renderSwitch({ key, label }: TermCoverage) {
    return (
      <Switch
        label={`The wording covers ${label}`}
        value={printedKeys.includes(key)}
        disabled={saving.isPending}
        onChange={(isPrinted) =>
          saving.mutate(isPrinted ? [...savedKeys, key] : savedKeys.filter((otherKey) => otherKey !== key))
        }
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={form.title} />}
      offlineMessage="Saving needs a connection."
    >
      <Text color="foregroundMuted">
        An agent can’t generate a document with a term that none of its forms states, so nothing is left out
        by accident.
      </Text>
      {printableTerms.length > 0 && (
        <Section title="Does the printed wording cover these?">
          <Text variant="caption">
            The form’s wording then controls. Deadlines still use the days that the agent enters, so set the
            office’s offer defaults to match.
          </Text>
          <ListGroup>
            {printableTerms.map((term) => (
              <ListRow key={term.key} title={capitalize(term.label)} action={renderSwitch(term)} />
            ))}
          </ListGroup>
        </Section>
      )}
      {missingTerms.length > 0 && (
        <Section title="No blank on this form">
          <ListGroup>
            {missingTerms.map(({ key, label }) => (
              <ListRow key={key} title={capitalize(label)} titleColor="foregroundMuted" />
            ))}
          </ListGroup>
        </Section>
      )}
      {mappedTerms.length > 0 && (
        <Section title="In a blank">
          <ListGroup>
            {mappedTerms.map(({ key, label }) => (
              <ListRow
                key={key}
                title={capitalize(label)}
                trailing={<Icon icon={CircleCheck} color="positive" />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
