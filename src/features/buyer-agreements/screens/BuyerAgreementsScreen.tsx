import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { BuyerAgreement } from '@/api/generated/api.schemas';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  IconButton,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchInput,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';
import { formatDate, getToday } from '@/lib/dates';
import { joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { formatCompensation, getStatusTag } from '../agreementDisplay';
import { useBuyerAgreementsQuery } from '../hooks/useBuyerAgreements';

function openNewAgreement() {
  router.push('/buyer-agreements/new');
}

export function BuyerAgreementsScreen() {
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const query = useBuyerAgreementsQuery(search);
  const hasNoAgreements = search === '' && query.data?.length === 0;
  const addButton = (
    <IconButton icon={Plus} label="New buyer agreement" variant="primary" onPress={openNewAgreement} />
  );

  return (
    <Screen scrolls={false} header={<StackHeader title="Buyer agreements" action={addButton} />}>
      <PagedList
        layout="cards"
        query={query}
        items={query.data}
        header={
          !hasNoAgreements && (
            <SearchInput label="Search by buyer" value={typedSearch} onChange={setTypedSearch} />
          )
        }
        renderItem={(agreement) => <AgreementCard agreement={agreement} />}
        empty={
          hasNoAgreements ? (
            <EmptyState
              icon={Handshake}
              title="No buyer agreements yet"
              message="Write one before the first tour. It then fills in the buyers and your compensation on their offers."
              action={{ label: 'Write an agreement', icon: Plus, onPress: openNewAgreement }}
            />
          ) : (
            <NoResults message="Check the spelling of the buyer’s name." />
          )
        }
      />
    </Screen>
  );
}

function AgreementCard({ agreement }: { agreement: BuyerAgreement }) {
  const user = useCurrentUser();
  const term = `${formatDate(agreement.startsOn)} to ${formatDate(agreement.expiresOn, 'medium')}`;
  return (
    <Card onPress={() => router.push(`/buyer-agreements/${agreement.id}`)}>
      <Row gap="md">
        <Avatar name={agreement.buyers[0]?.name ?? ''} />
        <Column fill gap="none">
          <Text variant="subheading">{agreement.buyerNames}</Text>
          <Text variant="caption">
            {joinFacts(term, agreement.owner.id !== user.id && agreement.owner.name)}
          </Text>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">{formatCompensation(agreement)}</Text>
            <Tag {...getStatusTag(agreement, getToday(user.office.timezone))} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
