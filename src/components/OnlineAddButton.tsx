import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useIsOnline } from '@/offline/useIsOnline';

import { Button } from './ui';

interface OnlineAddButtonProps {
  label: string;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** Opens the sheet that adds a record. It is disabled offline, so that nothing is typed in vain. */
export function OnlineAddButton({ label, renderSheet }: OnlineAddButtonProps) {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label={label} disabled={!isOnline} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
