import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { setVendorVisibility } from '@/api/generated/api';
import { useVendorQuery } from '@/api/vendorQueries';
import {
  ActionSheet,
  Button,
  DetailSkeleton,
  IconButton,
  QueryBoundary,
  Screen,
  showError,
  StackHeader,
} from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { useIsOnline } from '@/offline/useIsOnline';

import { ReviewSheet } from '../components/ReviewSheet';
import { ShareVendorsSheet } from '../components/ShareVendorsSheet';
import { VendorOverview } from '../components/VendorOverview';
import { VendorReviews } from '../components/VendorReviews';
import { VendorSheet } from '../components/VendorSheet';

export function VendorScreen() {
  const { vendorId } = useLocalSearchParams<{ vendorId: string }>();
  const isStaff = useCurrentUser().role !== 'agent';
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const saveChange = useSaveChange();
  const query = useVendorQuery(vendorId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'review' | 'edit' | 'share' | null>(null);
  const closeSheet = () => setOpenSheet((sheet) => (sheet === openSheet ? null : sheet));

  function setHidden(hidden: boolean) {
    return saveChange(
      setVendorVisibility(vendorId, { hidden }),
      hidden ? 'Vendor hidden' : 'Vendor restored',
    ).catch(showError);
  }

  return (
    <Screen
      header={
        <StackHeader
          action={
            query.data && (
              <IconButton
                icon={Ellipsis}
                label="More actions"
                disabled={!isOnline}
                onPress={() => setOpenSheet('menu')}
              />
            )
          }
        />
      }
      footer={
        query.data && (
          <Button
            label={query.data.ownReview ? 'Edit your review' : 'Write a review'}
            disabled={!isOnline}
            onPress={() => setOpenSheet('review')}
          />
        )
      }
      offlineMessage="Reviewing and sharing need a connection."
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(detail) => (
          <>
            <VendorOverview detail={detail} />
            {detail.vendor.reviewCount > 0 && <VendorReviews vendorId={vendorId} />}
            {openSheet === 'menu' && (
              <ActionSheet
                title={detail.vendor.name}
                onClose={closeSheet}
                actions={[
                  !detail.vendor.hidden && {
                    label: 'Share with a client',
                    icon: Send,
                    onPress: () => setOpenSheet('share'),
                  },
                  detail.canEdit && {
                    label: 'Edit details',
                    icon: Pencil,
                    onPress: () => setOpenSheet('edit'),
                  },
                  isStaff &&
                    detail.vendor.hidden && {
                      label: 'Restore vendor',
                      icon: Eye,
                      onPress: () => setHidden(false),
                    },
                  isStaff &&
                    !detail.vendor.hidden && {
                      label: 'Hide vendor',
                      description: 'No agent or client will see it',
                      icon: EyeOff,
                      isDestructive: true,
                      onPress: () => setHidden(true),
                    },
                ]}
              />
            )}
            {openSheet === 'review' && <ReviewSheet detail={detail} onClose={closeSheet} />}
            {openSheet === 'edit' && <VendorSheet vendor={detail.vendor} onClose={closeSheet} />}
            {openSheet === 'share' && <ShareVendorsSheet vendorIds={[vendorId]} onClose={closeSheet} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
