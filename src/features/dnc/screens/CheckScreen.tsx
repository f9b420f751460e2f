import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { createDncCheck } from '@/api/generated/api';
import type { DncCheck, DncEntry } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, useZodForm } from '@/components/form';
import { IconButton, ListGroup, QueryBoundary, Screen, Section, StackHeader } from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';

import { AddEntrySheet } from '../components/AddEntrySheet';
import { DncPhoneField, dncPhoneSchema } from '../components/DncPhoneField';
import { InquiryRow } from '../components/InquiryRow';
import { NoChecks } from '../components/NoChecks';
import { describeResult, ResultCard } from '../components/ResultCard';
import { getResultDisplay } from '../dncText';
import { useOwnInquiriesQuery, useRefetchDnc } from '../hooks/dncQueries';

const RECENT_CHECK_COUNT = 5;
// On a narrower screen, a whole number does not fit the large input.
const MIN_LARGE_INPUT_WIDTH = 385;
const checkSchema = z.object({ phone: dncPhoneSchema });

export function CheckScreen() {
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const inquiriesQuery = useOwnInquiriesQuery();
  const refetchDnc = useRefetchDnc();
  const [lastCheck, setLastCheck] = useState<{ phoneText: string; check: DncCheck } | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const form = useZodForm({
    schema: checkSchema,
    defaultValues: { phone: '' },
    async onSubmit({ phone }) {
      setLastCheck(null);
      const newCheck = await createDncCheck({ phone });
      setLastCheck({ phoneText: phone, check: newCheck });
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(
        `${getResultDisplay(newCheck).headline}. ${describeResult(newCheck)}`,
      );
      void refetchDnc();
    },
  });
  const phoneText = useWatch({ control: form.control, name: 'phone' }).trim();
  // A result is never shown beside a number that it does not belong to.
  const check = lastCheck?.phoneText === phoneText ? lastCheck.check : null;

  function clearPhone() {
    setLastCheck(null);
    form.resetField('phone');
    form.setFocus('phone');
  }

  function showEntry(entry: DncEntry) {
    if (check?.phoneE164 !== entry.phoneE164) return;
    setLastCheck({
      phoneText,
      check: { ...check, result: 'internal', entry, listDate: null, isStale: false },
    });
  }

  const manageButton = role !== 'agent' && (
    <IconButton icon={Settings} label="Manage lists" onPress={() => router.push('/admin/dnc')} />
  );
  return (
    <Screen
      header={<StackHeader title="Do Not Call" action={manageButton || undefined} />}
      offlineMessage="Checking a number needs a connection."
      onRefresh={inquiriesQuery.refetch}
      footer={
        <SubmitButton
          form={form}
          label="Check number"
          variant={check ? 'secondary' : 'primary'}
          disabled={!isOnline}
        />
      }
    >
      <DncPhoneField
        isLarge={width / fontScale >= MIN_LARGE_INPUT_WIDTH}
        control={form.control}
        name="phone"
        label="Phone number"
        placeholder="Type or paste"
        returnKeyType="search"
        onSubmitEditing={form.submit}
        trailing={
          phoneText ? <IconButton icon={X} label="Clear number" variant="plain" onPress={clearPhone} /> : null
        }
      />
      <FormError form={form} />
      {check && <ResultCard check={check} onAddToList={() => setIsAdding(true)} />}
      <QueryBoundary query={inquiriesQuery}>
        {(inquiries) =>
          inquiries.length === 0 ? (
            <NoChecks />
          ) : (
            <Section
              title="Your recent checks"
              action={{ label: 'See all', onPress: () => router.push('/dnc/history') }}
            >
              <ListGroup>
                {inquiries.slice(0, RECENT_CHECK_COUNT).map((inquiry) => (
                  <InquiryRow key={inquiry.id} inquiry={inquiry} />
                ))}
              </ListGroup>
            </Section>
          )
        }
      </QueryBoundary>
      {isAdding && (
        <AddEntrySheet phone={check?.phoneE164} onAdded={showEntry} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
