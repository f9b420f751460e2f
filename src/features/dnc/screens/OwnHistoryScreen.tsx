import { PagedList, Screen, StackHeader } from '@/components/ui';

import { InquiryRow } from '../components/InquiryRow';
import { NoChecks } from '../components/NoChecks';
import { useOwnInquiriesQuery } from '../hooks/dncQueries';

export function OwnHistoryScreen() {
  const query = useOwnInquiriesQuery();
  return (
    <Screen scrolls={false} header={<StackHeader title="Your checks" />}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={(inquiry) => <InquiryRow inquiry={inquiry} />}
        empty={<NoChecks />}
      />
    </Screen>
  );
}
