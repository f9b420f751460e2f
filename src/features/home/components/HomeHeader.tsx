import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { Avatar, TabHeader, Touchable } from '@/components/ui';
import { NotificationBell } from '@/features/notifications';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { getMemberPhotoPath } from '@/lib/memberPhoto';

import { getGreeting } from '../homeText';

// The screen width that fits “Good afternoon” beside the two buttons.
const MIN_GREETING_WIDTH = 360;

export function HomeHeader({ now }: { now: string }) {
  const user = useCurrentUser();
  const { name, office } = user;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_GREETING_WIDTH;
  return (
    <TabHeader
      overline={formatDate(getCalendarDate(now, office.timezone), 'weekdayLong')}
      title={isNarrow ? 'Hello' : getGreeting(now, office.timezone)}
      actions={
        <>
          <NotificationBell />
          <Touchable aria-label="Profile" onPress={() => router.push('/profile')}>
            <Avatar name={name} photoPath={getMemberPhotoPath(user)} />
          </Touchable>
        </>
      }
    />
  );
}
