import { router } from 'expo-router';

export function openShowing(showingId: string): void {
  router.push(`/showings/${showingId}`);
}

export function openRequestForm(): void {
  router.push('/showings/new');
}
