import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Button, ListGroup, ValueRow } from '@/components/ui';
import { formatDate } from '@/lib/dates';

import { SIDE_LABELS } from '../labels';
import { MissingListingBanner } from './MissingListingBanner';

function FactRow({ label, value }: { label: string; value: string | number | boolean | null }) {
  if (value === null) return <ValueRow label={label} value="Unknown" valueColor="foregroundMuted" />;
  if (typeof value === 'boolean') return <ValueRow label={label} value={value ? 'Yes' : 'No'} />;
  return <ValueRow label={label} value={String(value)} />;
}

export function DetailsTab({ transaction }: { transaction: TransactionOverview }) {
  const { city, stateCode, postalCode, mlsNumber, acceptedOn, closeDate } = transaction;
  const locality = [city && `${city},`, stateCode, postalCode].filter(Boolean).join(' ');
  return (
    <>
      <MissingListingBanner transaction={transaction} />
      <ListGroup>
        <ValueRow label="Agent" value={transaction.ownerName} />
        <ValueRow label="Side" value={SIDE_LABELS[transaction.side]} />
        {mlsNumber ? <ValueRow label="MLS number" value={mlsNumber} /> : null}
        {acceptedOn ? <ValueRow label="Accepted" value={formatDate(acceptedOn, 'weekdayMedium')} /> : null}
        {closeDate ? <ValueRow label="Closing" value={formatDate(closeDate, 'weekdayMedium')} /> : null}
      </ListGroup>
      <ListGroup>
        <ValueRow label="Address" value={`${transaction.address}\n${locality}`} />
        <FactRow label="County" value={transaction.county} />
        <FactRow label="Year built" value={transaction.yearBuilt} />
        <FactRow label="HOA" value={transaction.hasHoa} />
        <FactRow label="Well" value={transaction.hasWell} />
        <FactRow label="Septic" value={transaction.hasSeptic} />
      </ListGroup>
    </>
  );
}

export function EditDetailsButton({ transaction }: { transaction: TransactionOverview }) {
  return (
    <Button
      icon={Pencil}
      label="Edit details"
      onPress={() => router.push(`/transactions/${transaction.id}/edit`)}
    />
  );
}
