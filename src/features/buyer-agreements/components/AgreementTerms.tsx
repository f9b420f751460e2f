import type { BuyerAgreement } from '@/api/generated/api.schemas';
import { Avatar, ListGroup, ListRow, Section, ValueRow } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { formatCount, joinFacts } from '@/lib/text';

export function AgreementTerms({ agreement }: { agreement: BuyerAgreement }) {
  const { buyers, searchArea, protectionDayCount, additionalTerms } = agreement;
  return (
    <>
      <Section title={buyers.length === 1 ? 'Buyer' : 'Buyers'}>
        <ListGroup>
          {buyers.map(({ name, email, phone }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={[email, phone && formatPhone(phone)].filter(Boolean).join('\n')}
              leading={<Avatar name={name} size={40} />}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title="Terms">
        <ListGroup>
          <ValueRow label="Agent" value={agreement.owner.name} />
          <ValueRow label="Representation" value={agreement.isExclusive ? 'Exclusive' : 'Non-exclusive'} />
          <ValueRow label="First day" value={formatDate(agreement.startsOn, 'weekdayMedium')} />
          <ValueRow label="Last day" value={formatDate(agreement.expiresOn, 'weekdayMedium')} />
          <ValueRow label="Area" value={joinFacts(searchArea, agreement.stateCode)} />
          <ValueRow
            label="Protection period"
            value={protectionDayCount === 0 ? 'None' : formatCount(protectionDayCount, 'day')}
          />
          {additionalTerms ? <ListRow title="Additional terms" subtitle={additionalTerms} /> : null}
        </ListGroup>
      </Section>
    </>
  );
}
