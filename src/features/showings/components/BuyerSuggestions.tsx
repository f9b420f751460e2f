import { useQuery } from '@tanstack/react-query';

import type { Party } from '@/api/generated/api.schemas';
import { Chip, Row } from '@/components/ui';
import { getPartiesQueryOptions } from '@/features/contacts';

interface BuyerSuggestionsProps {
  transactionId: string;
  onSelect: (buyer: Party) => void;
}

export function BuyerSuggestions({ transactionId, onSelect }: BuyerSuggestionsProps) {
  const buyers = useQuery(getPartiesQueryOptions(transactionId)).data?.filter(({ role }) => role === 'buyer');
  if (!buyers?.length) return null;
  return (
    <Row wrap>
      {buyers.map((buyer) => (
        <Chip key={buyer.id} label={buyer.name} onPress={() => onSelect(buyer)} />
      ))}
    </Row>
  );
}
