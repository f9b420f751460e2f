import { Button, confirmAction } from '@/components/ui';
import { signOut } from '@/features/auth';
import { formatCount } from '@/lib/text';
import { useUnsentChangeCount } from '@/offline/useMutationQueue';

export function SignOutButton() {
  const unsentChangeCount = useUnsentChangeCount();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title:
        unsentChangeCount > 0
          ? `Sign out with ${formatCount(unsentChangeCount, 'unsent change')}?`
          : 'Sign out?',
      message:
        unsentChangeCount > 0
          ? 'Unsent changes stay on this phone, and nobody else sees them until you sign in here again.'
          : 'This phone will stop reminding you of deadlines.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return <Button variant="destructive" label="Sign out" onPress={confirmSignOut} />;
}
