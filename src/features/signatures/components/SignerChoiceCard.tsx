import Lock from 'lucide-react-native/icons/lock';
import { useController, useWatch } from 'react-hook-form';

import { ChoiceField, EmailField } from '@/components/form';
import { Avatar, Card, Column, Icon, Row, Switch, Text } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import type { RequestFormControl } from '../requestForm';
import { ROLE_LABELS } from '../signatureTexts';

const METHOD_OPTIONS = [
  { value: 'link', label: 'By email link' },
  { value: 'in_person', label: 'In person' },
];

export function SignerChoiceCard({ control, index }: { control: RequestFormControl; index: number }) {
  const signer = useWatch({ control, name: `signers.${index}` });
  const { field: selection } = useController({ control, name: `signers.${index}.isSelected` });
  const isByLink = signer.method === 'link';
  return (
    <Card>
      <Row gap="md">
        <Avatar name={signer.name} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{signer.name}</Text>
          <Text variant="caption">
            {joinFacts(ROLE_LABELS[signer.role], signer.isRequired && 'Has to sign')}
          </Text>
        </Column>
        {signer.isRequired ? (
          <Icon icon={Lock} />
        ) : (
          <Switch label={`${signer.name} signs`} value={signer.isSelected} onChange={selection.onChange} />
        )}
      </Row>
      {signer.isSelected && (
        <>
          <ChoiceField
            control={control}
            name={`signers.${index}.method`}
            label="How they sign"
            options={METHOD_OPTIONS}
          />
          <EmailField
            control={control}
            name={`signers.${index}.email`}
            label={isByLink ? 'Email' : 'Email for their copy (optional)'}
            aria-label={`Email of ${signer.name}`}
          />
        </>
      )}
    </Card>
  );
}
