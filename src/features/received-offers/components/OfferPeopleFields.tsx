import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';

import { EmailField, PhoneField, TextField } from '@/components/form';
import { Button, Row, Section } from '@/components/ui';

import type { ReceivedOfferControl } from '../offerForm';

const MAX_BUYER_COUNT = 8;

export function BuyerFields({
  control,
  onAddBuyer,
}: {
  control: ReceivedOfferControl;
  onAddBuyer: () => void;
}) {
  const buyerNames = useWatch({ control, name: 'terms.buyerNames' });
  return (
    <>
      {buyerNames.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`terms.buyerNames.${index}`}
          label={index === 0 ? 'Buyer' : `Buyer ${index + 1}`}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      {buyerNames.length < MAX_BUYER_COUNT && (
        <Row>
          <Button variant="link" icon={Plus} label="Add another buyer" onPress={onAddBuyer} />
        </Row>
      )}
    </>
  );
}

export function BuyerAgentFields({ control }: { control: ReceivedOfferControl }) {
  return (
    <Section title="Buyer’s agent">
      <TextField
        control={control}
        name="terms.agentName"
        label="Agent"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="terms.agentBrokerageName" label="Brokerage" autoCapitalize="words" />
      <EmailField control={control} name="terms.agentEmail" label="Email" />
      <PhoneField control={control} name="terms.agentPhone" label="Phone" />
    </Section>
  );
}
