import { useLocalSearchParams } from 'expo-router';

import { Screen, StackHeader } from '@/components/ui';

import { SignatureCard } from '../components/SignatureCard';
import { useSigningStateQuery } from '../hooks/signatureQueries';
import type { SubjectReference } from '../navigation';

export function SignatureStatusScreen() {
  const { subjectType, subjectId } = useLocalSearchParams<SubjectReference>();
  const query = useSigningStateQuery({ subjectType, subjectId });
  return (
    <Screen header={<StackHeader title={query.data?.subject.title} />} onRefresh={query.refetch}>
      <SignatureCard subjectType={subjectType} subjectId={subjectId} />
    </Screen>
  );
}
