import { useQueryClient } from '@tanstack/react-query';

import { currentUserQueryOptions } from '@/api/currentUser';
import { updateProfile } from '@/api/generated/api';
import type { ProfilePatchInput } from '@/api/generated/api.schemas';
import { navigateBack, showSuccess } from '@/components/ui';

/** Returns the `onSubmit` of a profile form, which leaves the screen once saved. */
export function useProfileSave(): (patch: ProfilePatchInput) => Promise<void> {
  const queryClient = useQueryClient();
  return async (patch) => {
    queryClient.setQueryData(currentUserQueryOptions.queryKey, await updateProfile(patch));
    showSuccess('Profile saved');
    navigateBack();
  };
}
