import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { Field } from '@/components/form';
import { Chip, Row } from '@/components/ui';
import { formatCents } from '@/lib/money';

interface VersionChipsProps {
  label: string;
  offer: OfferDetail;
  selectedId: string;
  onSelect: (version: OfferVersionDetail) => void;
}

/** The versions that the seller may have answered. Renders nothing when there is only one. */
export function VersionChips({ label, offer, selectedId, onSelect }: VersionChipsProps) {
  const versions = offer.versions.filter(({ id }) => offer.acceptableVersionIds.includes(id));
  if (versions.length < 2) return null;
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {versions.map((version) => (
          <Chip
            key={version.id}
            label={`Version ${version.number}, ${formatCents(version.terms.priceCents ?? 0)}`}
            isSelected={version.id === selectedId}
            onPress={() => onSelect(version)}
          />
        ))}
      </Row>
    </Field>
  );
}
