import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui';

import { DeadlineSheet } from './DeadlineSheet';
import type { DeadlineTransaction } from '../hooks/deadlineQueries';
import { useDeadlineMutations } from '../hooks/useDeadlineMutations';

export function AddDeadlineButton({ transaction }: { transaction: DeadlineTransaction }) {
  const [isOpen, setIsOpen] = useState(false);
  const { createDeadline } = useDeadlineMutations();
  return (
    <>
      <Button icon={Plus} label="Add deadline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DeadlineSheet
          title="New deadline"
          timezone={transaction.timezone}
          defaultValues={{ title: '', dueAt: null, remindDaysBefore: 1 }}
          onSave={(values) => createDeadline(transaction, values)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
