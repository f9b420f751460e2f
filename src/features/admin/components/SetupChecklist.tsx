import { router } from 'expo-router';

import type { SetupProgress } from '@/api/generated/api.schemas';
import { Column, ListRow, ProgressSegments, SummaryCard } from '@/components/ui';

import { CheckMark } from './CheckMark';
import { useSetupProgressQuery } from '../hooks/adminQueries';

interface SetupStep {
  key: keyof SetupProgress;
  title: string;
  reason: string;
  path: string;
}

export const SETUP_STEPS: SetupStep[] = [
  {
    key: 'hasOfficeAddresses',
    title: 'Add your offices',
    reason: 'Each needs its postal address',
    path: '/admin/offices',
  },
  {
    key: 'hasLicenses',
    title: 'Enter your licenses',
    reason: 'The firm’s and the supervising broker’s',
    path: '/admin/licenses',
  },
  {
    key: 'hasMlsConnection',
    title: 'Connect your MLS',
    reason: 'Listings then fill in offers',
    path: '/admin/mls',
  },
  {
    key: 'hasOfferForm',
    title: 'Choose your offer form',
    reason: 'Upload yours, or approve the built-in agreement',
    path: '/admin/forms',
  },
  {
    key: 'hasMembers',
    title: 'Invite your agents',
    reason: 'One at a time, or from a spreadsheet',
    path: '/admin/members',
  },
];

/** Renders only for an admin, and only until every step is done. */
export function SetupChecklist() {
  const { data: progress, isEnabled } = useSetupProgressQuery();
  const completedCount = SETUP_STEPS.filter((step) => progress?.[step.key]).length;
  if (!isEnabled || !progress || completedCount === SETUP_STEPS.length) return null;

  return (
    <SummaryCard
      label="Set up your brokerage"
      sentence={`${completedCount} of ${SETUP_STEPS.length} steps done. Finish them before your agents’ first offer.`}
    >
      <ProgressSegments label="Setup" completedCount={completedCount} totalCount={SETUP_STEPS.length} />
      <Column gap="none">
        {SETUP_STEPS.map(({ key, title, reason, path }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={progress[key] ? 'Done' : reason}
            leading={<CheckMark isChecked={progress[key]} />}
            onPress={() => router.push(path)}
          />
        ))}
      </Column>
    </SummaryCard>
  );
}
