import PhoneOff from 'lucide-react-native/icons/phone-off';

import { EmptyState } from '@/components/ui';

export function NoChecks() {
  return (
    <EmptyState
      icon={PhoneOff}
      title="No checks yet"
      message="Check a number before a sales call. Every check is saved here as your record."
    />
  );
}
