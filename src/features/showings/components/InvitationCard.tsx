import type { Showing } from '@/api/generated/api.schemas';
import { Card, Row, SummaryCard, Text, Touchable } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { openShowing } from '../navigation';
import { describeReplyTime } from '../showingText';
import { ReplyButtons } from './ReplyButtons';
import { ShowingFeeText } from './ShowingFeeText';
import { ShowingProperty } from './ShowingProperty';

interface InvitationCardProps {
  showing: Showing;
  now: string;
  isHighlighted: boolean;
}

export function InvitationCard({ showing, now, isHighlighted }: InvitationCardProps) {
  const label = describeReplyTime(showing, now);
  const fee = <ShowingFeeText showing={showing} />;
  const openDetails = () => openShowing(showing.id);
  const content = (
    <>
      <Touchable onPress={openDetails}>
        <ShowingProperty
          showing={showing}
          caption={joinFacts(showing.city, `For ${showing.requester.name}`)}
        />
      </Touchable>
      {showing.notes ? <Text>{showing.notes}</Text> : null}
      <ReplyButtons compact showingId={showing.id} onAccepted={openDetails} />
    </>
  );
  return isHighlighted ? (
    <SummaryCard label={label} trailing={fee}>
      {content}
    </SummaryCard>
  ) : (
    <Card>
      <Row justify="space-between">
        <Text variant="captionMedium" color="accent">
          {label}
        </Text>
        {fee}
      </Row>
      {content}
    </Card>
  );
}
