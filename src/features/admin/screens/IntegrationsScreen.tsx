import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Wallet from 'lucide-react-native/icons/wallet';

import { useCurrentUser } from '@/api/currentUser';
import type { IntegrationReport, IntegrationReportKind } from '@/api/generated/api.schemas';
import {
  Card,
  Column,
  type IconComponent,
  IconTile,
  QueryBoundary,
  Row,
  Screen,
  StackHeader,
  SummaryCard,
  Tag,
  type TagProps,
  Text,
} from '@/components/ui';
import { TEST_FAILURE_TEXTS } from '@/features/listings';
import { formatInstant } from '@/lib/dates';
import { joinWithAnd } from '@/lib/text';

import { useIntegrationReportsQuery } from '../hooks/adminQueries';

/** A service without a `path` is set up by the server's operator. */
const SERVICES: Record<IntegrationReportKind, { icon: IconComponent; path?: string }> = {
  mls: { icon: Database, path: '/admin/mls' },
  accounting: { icon: Wallet, path: '/admin/accounting' },
  sso: { icon: KeyRound, path: '/admin/sso' },
  email: { icon: Mail },
  sms: { icon: MessageSquare },
};

function isFailing({ lastErrorAt, lastSuccessAt }: IntegrationReport): boolean {
  return lastErrorAt !== null && (lastSuccessAt === null || new Date(lastErrorAt) > new Date(lastSuccessAt));
}

function getStatusTag(report: IntegrationReport): TagProps {
  if (!report.isConfigured) return { label: 'Not set up', tone: 'pending' };
  if (isFailing(report)) return { label: 'Failed', tone: 'negative' };
  return report.lastSuccessAt ? { label: 'Working', tone: 'positive' } : { label: 'Not used yet' };
}

function describeReports(reports: IntegrationReport[]): string {
  const failingNames = reports.filter(isFailing).map((report) => report.name);
  return failingNames.length === 0
    ? 'Nothing is failing.'
    : `${joinWithAnd(failingNames)} failed on the last try.`;
}

export function IntegrationsScreen() {
  const query = useIntegrationReportsQuery();
  return (
    <Screen header={<StackHeader title="Integration status" />} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <>
            <SummaryCard label="Right now" sentence={describeReports(items)} />
            {items.map((report) => (
              <ReportCard key={`${report.kind}:${report.name}`} report={report} />
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ReportCard({ report }: { report: IntegrationReport }) {
  const { timezone } = useCurrentUser().office;
  const { icon, path } = SERVICES[report.kind];
  const setupText = path ? 'Tap to set it up' : 'Ask whoever runs Dormer for you';
  const successText = report.lastSuccessAt && `Last worked ${formatInstant(report.lastSuccessAt, timezone)}`;

  return (
    <Card onPress={path ? () => router.push(path) : undefined}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fill gap="none">
          <Row justify="space-between">
            <Text variant="bodyStrong">{report.name}</Text>
            <Tag {...getStatusTag(report)} />
          </Row>
          <Text variant="caption">{report.isConfigured ? (successText ?? 'Configured') : setupText}</Text>
        </Column>
      </Row>
      {report.lastErrorAt && (
        <Text variant="caption" color={isFailing(report) ? 'negative' : undefined}>
          Last error {formatInstant(report.lastErrorAt, timezone)}:{' '}
          {report.mlsFailure ? TEST_FAILURE_TEXTS[report.mlsFailure].problem : report.lastError}
        </Text>
      )}
    </Card>
  );
}
