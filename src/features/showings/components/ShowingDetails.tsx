import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';

import type { Showing, ShowingPerson } from '@/api/generated/api.schemas';
import {
  Avatar,
  Card,
  LinkButton,
  ListGroup,
  ListRow,
  Row,
  Section,
  SummaryCard,
  Tag,
  Text,
} from '@/components/ui';
import { joinFacts } from '@/lib/text';
import { spacing } from '@/theme';

import {
  describeReplyTime,
  describeShowing,
  getStatusTag,
  INTEREST_OPTIONS,
  isActionable,
  isAnswerable,
  isUnassigned,
  RECIPIENT_TAGS,
} from '../showingText';
import { ShowingFeeText } from './ShowingFeeText';
import { ShowingProperty } from './ShowingProperty';

export function ShowingDetails({ showing, now }: { showing: Showing; now: string }) {
  const { role, requester, assignee, client, transactionId } = showing;
  const canAnswer = isAnswerable(showing, now);
  const interestLabel = INTEREST_OPTIONS.find((option) => option.value === showing.clientInterest)?.label;
  return (
    <>
      <ShowingProperty isHeader showing={showing} caption={showing.city} />
      <SummaryCard
        label={canAnswer ? describeReplyTime(showing, now) : getStatusTag(showing, now).label}
        sentence={describeShowing(showing, now)}
        trailing={isActionable(showing, now) && <ShowingFeeText showing={showing} />}
      />
      <NoteCard label={joinFacts('Feedback', interestLabel)} text={showing.feedback} />
      {isUnassigned(showing) && showing.routedTo.length > 0 && (
        <Section title="Agents asked">
          <ListGroup>
            {showing.routedTo.map(({ id, name, status }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} size={36} />}
                trailing={<Tag {...RECIPIENT_TAGS[status]} />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        {client && <PersonRow person={client} roleLabel="Client" />}
        {role === 'requester' ? (
          assignee && <PersonRow person={assignee} roleLabel="Showing agent" />
        ) : (
          <PersonRow person={requester} roleLabel="Requested by" />
        )}
      </ListGroup>
      <NoteCard label="Access notes" text={showing.accessNotes} />
      <NoteCard label="Notes" text={showing.notes} />
      {canAnswer && <Text variant="caption">You’ll see the client and access notes once you accept.</Text>}
      {transactionId ? (
        <ListGroup>
          <ListRow
            title="Open the transaction"
            onPress={() => router.push(`/transactions/${transactionId}`)}
          />
        </ListGroup>
      ) : null}
    </>
  );
}

function NoteCard({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Card style={{ gap: spacing.xs }}>
      <Text variant="captionMedium" color="foregroundMuted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function PersonRow({ person: { name, phone }, roleLabel }: { person: ShowingPerson; roleLabel: string }) {
  return (
    <ListRow
      title={name}
      subtitle={roleLabel}
      action={
        phone ? (
          <Row gap="none" style={{ marginRight: -spacing.md }}>
            <LinkButton icon={Phone} label={`Call ${name}`} url={`tel:${phone}`} />
            <LinkButton icon={MessageSquare} label={`Text ${name}`} url={`sms:${phone}`} />
          </Row>
        ) : undefined
      }
    />
  );
}
