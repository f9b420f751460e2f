import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { acceptOfferVersion } from '@/api/generated/api';
import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { DateField, FormError, MoneyField, SubmitButton, useZodForm } from '@/components/form';
import {
  Chip,
  IconTile,
  ListGroup,
  ListRow,
  navigateBack,
  Row,
  Screen,
  showSuccess,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { addCalendarDays, formatDate, getToday } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { requireValue } from '@/lib/validation';

import { AcceptancePreview } from '../components/AcceptancePreview';
import { NegotiationBoundary } from '../components/NegotiationBoundary';
import { VersionChips } from '../components/VersionChips';
import { VersionUploadSheet } from '../components/VersionUploadButton';
import { useAcceptancePreviewQuery } from '../hooks/offerQueries';
import { useOfferUpdate } from '../hooks/useOfferActions';
import { getOfferAddress, getVersionName, OFFER_ERROR_MESSAGES } from '../offerText';
import { findVersion } from '../offerVersions';

const TITLE = 'Record acceptance';

// The effective date has no default: acceptance is often recorded a day late, and every deadline counts from it.
const acceptanceSchema = z.object({
  acceptedOn: requireValue(z.string(), 'Choose the day that the last party signed.'),
  finalPriceCents: requireValue(z.number(), 'Enter the final price.'),
});

export function AcceptanceScreen() {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <NegotiationBoundary title={TITLE}>
      {(offer, likelierVersion) => {
        const version = findVersion(offer, selectedId) ?? likelierVersion;
        return (
          <AcceptanceForm key={version.id} offer={offer} version={version} onSelectVersion={setSelectedId} />
        );
      }}
    </NegotiationBoundary>
  );
}

interface AcceptanceFormProps {
  offer: OfferDetail;
  version: OfferVersionDetail;
  onSelectVersion: (versionId: string) => void;
}

function AcceptanceForm({ offer, version, onSelectVersion }: AcceptanceFormProps) {
  const updateOffer = useOfferUpdate();
  const [acknowledgedMessages, setAcknowledgedMessages] = useState<string[]>([]);
  const { priceCents, escalationCapCents } = version.terms;
  const form = useZodForm({
    schema: acceptanceSchema,
    defaultValues: { acceptedOn: null, finalPriceCents: escalationCapCents ? null : priceCents },
    errorMessages: OFFER_ERROR_MESSAGES,
    onSubmit: confirmAcceptance,
  });
  const acceptedOn = useWatch({ control: form.control, name: 'acceptedOn' });
  const finalPriceCents = useDebouncedValue(useWatch({ control: form.control, name: 'finalPriceCents' }));
  const acceptance = acceptedOn && finalPriceCents ? { acceptedOn, finalPriceCents } : null;
  const previewQuery = useAcceptancePreviewQuery(version.id, acceptance);

  async function confirmAcceptance(values: z.output<typeof acceptanceSchema>): Promise<void> {
    const acknowledgedWarningCodes = previewQuery.data?.warnings
      .filter(({ message }) => acknowledgedMessages.includes(message))
      .map(({ code }) => code);
    const acceptedOffer = await acceptOfferVersion(version.id, { ...values, acknowledgedWarningCodes });
    navigateBack();
    updateOffer(acceptedOffer);
    showSuccess('Under contract. The timeline is ready.');
  }

  const today = getToday(offer.timezone);
  const recentDays = { Today: today, Yesterday: addCalendarDays(today, -1) };
  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={getOfferAddress(offer)} />}
      offlineMessage="Recording acceptance needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Put under contract" />
        </>
      }
    >
      <AcceptedTermsCard offer={offer} version={version} onSelectVersion={onSelectVersion} />
      <DateField
        control={form.control}
        name="acceptedOn"
        label="Effective date"
        timezone={offer.timezone}
        hint="When the last party signed. Deadlines count from it."
      />
      <Row role="radiogroup" aria-label="Recent days">
        {Object.entries(recentDays).map(([label, calendarDate]) => (
          <Chip
            key={label}
            label={label}
            isSelected={acceptedOn === calendarDate}
            onPress={() => form.setValue('acceptedOn', calendarDate, { shouldValidate: true })}
          />
        ))}
      </Row>
      {escalationCapCents ? (
        <MoneyField
          control={form.control}
          name="finalPriceCents"
          label="Final price"
          hint={`After escalation: ${formatCents(priceCents ?? 0)} to ${formatCents(escalationCapCents)}`}
        />
      ) : null}
      <SignedCopyRow version={version} />
      {acceptance && (
        <AcceptancePreview
          query={previewQuery}
          acknowledgedMessages={acknowledgedMessages}
          onChange={setAcknowledgedMessages}
        />
      )}
    </Screen>
  );
}

function AcceptedTermsCard({ offer, version, onSelectVersion }: AcceptanceFormProps) {
  const { priceCents, escalationCapCents, closeDate } = version.terms;
  const price = formatCents(priceCents ?? 0) + (escalationCapCents ? ' before escalation' : '');
  return (
    <SummaryCard
      label={`${getVersionName(version)}, version ${version.number}`}
      sentence={`Both sides signed at ${price}${closeDate ? `, closing ${formatDate(closeDate, 'weekdayLong')}` : ''}.`}
    >
      <VersionChips
        label="The version that was signed"
        offer={offer}
        selectedId={version.id}
        onSelect={({ id }) => onSelectVersion(id)}
      />
    </SummaryCard>
  );
}

function SignedCopyRow({ version }: { version: OfferVersionDetail }) {
  const [isUploading, setIsUploading] = useState(false);
  const { hasExecutedCopy } = version;
  return (
    <>
      <ListGroup>
        <ListRow
          title={hasExecutedCopy ? 'Signed copy added' : 'Add the signed copy'}
          subtitle={hasExecutedCopy ? 'Tap to replace it' : 'Or later, from the checklist'}
          leading={
            <IconTile
              icon={hasExecutedCopy ? FileCheck : FileUp}
              color={hasExecutedCopy ? 'positive' : 'accent'}
            />
          }
          onPress={() => setIsUploading(true)}
        />
      </ListGroup>
      {isUploading && (
        <VersionUploadSheet version={version} kind="executedCopy" onClose={() => setIsUploading(false)} />
      )}
    </>
  );
}
