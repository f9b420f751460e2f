import { router } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import { Avatar, TabHeader, Touchable } from '@/components/ui';
import { NotificationBell } from '@/features/notifications';
import { formatDate, getCalendarDate } from '@/lib/dates';

import { getGreeting } from '../homeText';

export function HomeHeader({ now }: { now: string }) {
  const { name, office } = useCurrentUser();
  return (
    <TabHeader
      overline={formatDate(getCalendarDate(now, office.timezone), 'weekdayLong')}
      title={getGreeting(now, office.timezone)}
      actions={
        <>
          <NotificationBell />
          <Touchable aria-label="Profile" onPress={() => router.push('/profile')}>
            <Avatar name={name} />
          </Touchable>
        </>
      }
    />
  );
}
