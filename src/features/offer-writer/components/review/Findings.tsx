import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import type { Finding } from '@/api/generated/api.schemas';
import { Checkbox, Icon, ListGroup, ListRow, Section, Sheet } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { useWriter } from '../../draft/WriterContext';
import { STEP_TITLES } from '../../steps';

interface FindingsProps {
  errors: Finding[];
  warnings: Finding[];
  acknowledgedMessages: string[];
  onAcknowledge: (messages: string[]) => void;
}

/** Errors block, and warnings have to be ticked. Each opens what it is about. */
export function Findings({ errors, warnings, acknowledgedMessages, onAcknowledge }: FindingsProps) {
  const { draft, editStep } = useWriter();

  function openFinding({ code, step, field }: Finding) {
    if (code === 'buyer_agreement_missing') {
      router.push({
        pathname: '/buyer-agreements/new',
        params: { buyerNames: draft.terms.buyers.map(({ name }) => name).join('|') },
      });
    } else if (code === 'buyer_agreement_unsigned' && draft.buyerAgreement) {
      router.push(`/buyer-agreements/${draft.buyerAgreement.id}`);
    } else {
      editStep(step, field);
    }
  }

  function describeTarget({ code, step, source }: Finding): string {
    return joinFacts(code === 'buyer_agreement_missing' ? 'Tap to write one' : STEP_TITLES[step], source);
  }

  function setAcknowledged(message: string, isAcknowledged: boolean) {
    onAcknowledge(
      isAcknowledged
        ? [...acknowledgedMessages, message]
        : acknowledgedMessages.filter((other) => other !== message),
    );
  }

  if (errors.length + warnings.length === 0) return <PassedChecks />;
  return (
    <>
      {errors.length > 0 && (
        <Section title="Fix before generating">
          <ListGroup>
            {errors.map((error) => (
              <ListRow
                key={`${error.code}:${error.field}`}
                title={error.message}
                subtitle={describeTarget(error)}
                leading={<Icon icon={CircleAlert} color="negative" />}
                onPress={() => openFinding(error)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title="Read and tick">
          <ListGroup>
            {warnings.map((warning) => (
              <ListRow
                key={`${warning.code}:${warning.field}`}
                title={warning.message}
                subtitle={describeTarget(warning)}
                subtitleColor="warning"
                leadingAction={
                  <Checkbox
                    label={`I understand: ${warning.message}`}
                    value={acknowledgedMessages.includes(warning.message)}
                    onChange={(isAcknowledged) => setAcknowledged(warning.message, isAcknowledged)}
                  />
                }
                onPress={() => openFinding(warning)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function PassedChecks() {
  const { passedCheckLabels } = useWriter().draft;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          title="Ready to generate"
          subtitle={`All ${passedCheckLabels.length} checks passed`}
          leading={<Icon icon={ShieldCheck} color="positive" />}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="What Dormer checked" onClose={() => setIsOpen(false)}>
          <View>
            {passedCheckLabels.map((label) => (
              <ListRow key={label} title={label} leading={<Icon icon={Check} color="positive" />} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
