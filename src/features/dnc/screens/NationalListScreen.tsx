import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  Banner,
  Button,
  Icon,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';

import { AreaCodeSection } from '../components/AreaCodeSection';
import { NationalImportStatus } from '../components/NationalImportStatus';
import { NationalListSummary } from '../components/NationalListSummary';
import { ProgressCard } from '../components/ProgressCard';
import { SubscriptionSheet } from '../components/SubscriptionSheet';
import { isImportRunning, useNationalListQuery } from '../hooks/dncQueries';
import { useListUpload } from '../hooks/useListUpload';

const MAX_UPLOAD_BYTES = 250 * 1024 * 1024;
const UPLOAD_ERROR_MESSAGES = {
  request_entity_too_large:
    'That file is over 250 MB. Upload one state or area code at a time, or ask whoever runs your Dormer server to load it.',
};

export function NationalListScreen() {
  const isOnline = useIsOnline();
  const query = useNationalListQuery();
  const upload = useListUpload('/dnc/imports', MAX_UPLOAD_BYTES);
  const [isEditingSubscription, setIsEditingSubscription] = useState(false);

  return (
    <Screen
      header={<StackHeader title="Do Not Call lists" />}
      offlineMessage="Uploading needs a connection."
      onRefresh={query.refetch}
      footer={
        <>
          {upload.error && (
            <Banner tone="negative" title={getErrorMessage(upload.error, UPLOAD_ERROR_MESSAGES)} />
          )}
          <Button
            icon={Upload}
            label="Upload a registry file"
            disabled={!isOnline || isImportRunning(query.data?.latestImport)}
            isLoading={upload.isPending}
            onPress={() => upload.mutate()}
          />
          <Text variant="caption" align="center">
            A full list as text, XML or ZIP, up to 250 MB
          </Text>
        </>
      }
    >
      <QueryBoundary query={query}>
        {({ accountNumber, areaCodes, latestImport }) => (
          <>
            <NationalListSummary areaCodes={areaCodes} />
            {upload.progress ? (
              <ProgressCard label="Uploading" {...upload.progress} />
            ) : (
              latestImport && <NationalImportStatus dncImport={latestImport} />
            )}
            <ListGroup>
              <ListRow
                title="Internal list"
                subtitle="People who asked you not to call"
                leading={<Icon icon={PhoneOff} />}
                onPress={() => router.push('/admin/dnc/internal-list')}
              />
              <ListRow
                title="Check history"
                subtitle="Every check by every member"
                leading={<Icon icon={ScrollText} />}
                onPress={() => router.push('/admin/dnc/history')}
              />
              <ListRow
                title="Subscription number"
                subtitle={accountNumber ?? 'Not added yet'}
                leading={<Icon icon={BadgeCheck} />}
                onPress={() => setIsEditingSubscription(true)}
              />
            </ListGroup>
            {areaCodes.length > 0 && <AreaCodeSection areaCodes={areaCodes} />}
            {isEditingSubscription && (
              <SubscriptionSheet
                accountNumber={accountNumber}
                onClose={() => setIsEditingSubscription(false)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
