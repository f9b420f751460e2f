import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { clearStoredQueryCache } from '@/offline/queryCacheStorage';

import { signOut } from '../signOut';

export function InactiveSubscriptionScreen() {
  // Otherwise a start without a connection would show the brokerage's data again.
  useEffect(() => void clearStoredQueryCache(), []);

  return (
    <Screen footer={<Button variant="secondary" label="Sign out" onPress={signOut} />}>
      <EmptyState
        icon={Lock}
        title="Your brokerage’s subscription is inactive"
        message="Nothing has been deleted. Ask your broker to renew it, and your work will be here again."
      />
    </Screen>
  );
}
