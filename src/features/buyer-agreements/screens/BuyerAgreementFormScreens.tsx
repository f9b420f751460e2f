import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { BuyerAgreement } from '@/api/generated/api.schemas';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';
import { getToday } from '@/lib/dates';

import { buildEditValues, buildNewValues, buildRenewalValues } from '../agreementForm';
import { BuyerAgreementForm } from '../components/BuyerAgreementForm';
import { useBuyerAgreementQuery } from '../hooks/useBuyerAgreements';

/** The `buyerNames` parameter prefills the buyers: `Jordan Reyes|Sam Reyes`. */
export function NewBuyerAgreementScreen() {
  const { buyerNames = '' } = useLocalSearchParams<{ buyerNames?: string }>();
  const { office } = useCurrentUser();
  return (
    <BuyerAgreementForm
      title="New buyer agreement"
      defaultValues={buildNewValues(office, buyerNames.split('|'))}
    />
  );
}

export function EditBuyerAgreementScreen() {
  return (
    <AgreementLoader>
      {(agreement) => (
        <BuyerAgreementForm
          title="Edit agreement"
          agreementId={agreement.id}
          defaultValues={buildEditValues(agreement)}
        />
      )}
    </AgreementLoader>
  );
}

export function RenewBuyerAgreementScreen() {
  const today = getToday(useCurrentUser().office.timezone);
  return (
    <AgreementLoader>
      {(agreement) => (
        <BuyerAgreementForm title="Renew agreement" defaultValues={buildRenewalValues(agreement, today)} />
      )}
    </AgreementLoader>
  );
}

function AgreementLoader({ children }: { children: (agreement: BuyerAgreement) => ReactNode }) {
  const { buyerAgreementId } = useLocalSearchParams<{ buyerAgreementId: string }>();
  const query = useBuyerAgreementQuery(buyerAgreementId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader backStyle="close" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
