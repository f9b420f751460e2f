import type { Showing } from '@/api/generated/api.schemas';
import { Card, Row, Tag, Text } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { openShowing } from '../navigation';
import { describeShowing, getStatusTag } from '../showingText';
import { ShowingFeeText } from './ShowingFeeText';
import { ShowingProperty } from './ShowingProperty';

export function ActiveShowingCard({ showing, now }: { showing: Showing; now: string }) {
  const caption = joinFacts(showing.city, showing.role === 'assignee' && `For ${showing.requester.name}`);
  return (
    <Card onPress={() => openShowing(showing.id)}>
      <Row justify="space-between">
        <Tag {...getStatusTag(showing, now)} />
        <ShowingFeeText showing={showing} />
      </Row>
      <ShowingProperty showing={showing} caption={caption} />
      <Text>{describeShowing(showing, now)}</Text>
    </Card>
  );
}
