import { useMutation, useQueryClient } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { currentUserQueryOptions, useCurrentUser } from '@/api/currentUser';
import { removeProfilePhoto } from '@/api/generated/api';
import type { CurrentUser } from '@/api/generated/api.schemas';
import { uploadFiles } from '@/api/transfers';
import { ActionSheet, Avatar, Icon, showError, showSuccess, Touchable } from '@/components/ui';
import { getDevice, type PickResult } from '@/device';
import { FILE_ERROR_MESSAGES } from '@/features/files';
import { getMemberPhotoPath } from '@/lib/memberPhoto';
import { createStylesHook, radii, useColors } from '@/theme';

const MAX_PHOTO_PIXELS = 800;

/** Falls back to the file picker when the camera or library is denied. Resolves with `null` if cancelled. */
async function uploadPhoto(pickPhoto: () => Promise<PickResult>): Promise<CurrentUser | null> {
  const { pickDocuments, shrinkPhoto } = getDevice().files;
  let result = await pickPhoto();
  if (result.status === 'denied') result = await pickDocuments({ mimeTypes: ['image/*'], multiple: false });
  const file = result.status === 'picked' ? result.files[0] : undefined;
  if (!file) return null;
  return uploadFiles({
    path: '/me/photo',
    method: 'PUT',
    files: [await shrinkPhoto(file, MAX_PHOTO_PIXELS)],
  });
}

export function ProfilePhoto() {
  const user = useCurrentUser();
  const styles = useStyles();
  const colors = useColors();
  const queryClient = useQueryClient();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { takePhoto, pickPhotos } = getDevice().files;
  const change = useMutation({
    mutationFn: (changePhoto: () => Promise<CurrentUser | null>) => changePhoto(),
    onSuccess(changedUser) {
      if (!changedUser) return;
      queryClient.setQueryData(currentUserQueryOptions.queryKey, changedUser);
      showSuccess(changedUser.photoFileId ? 'Photo saved' : 'Photo removed');
    },
    onError: (error) => showError(error, FILE_ERROR_MESSAGES),
  });

  return (
    <>
      <Touchable aria-label="Change photo" disabled={change.isPending} onPress={() => setIsMenuOpen(true)}>
        <Avatar name={user.name} photoPath={getMemberPhotoPath(user)} size={88} />
        <View style={styles.badge}>
          {change.isPending ? (
            <ActivityIndicator size="small" color={colors.onAccent} />
          ) : (
            <Icon icon={Camera} size={16} color="onAccent" />
          )}
        </View>
      </Touchable>
      {isMenuOpen && (
        <ActionSheet
          title="Profile photo"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'Take a photo',
              icon: Camera,
              onPress: () => change.mutate(() => uploadPhoto(takePhoto)),
            },
            {
              label: 'Choose a photo',
              icon: Images,
              onPress: () => change.mutate(() => uploadPhoto(() => pickPhotos({ multiple: false }))),
            },
            user.photoFileId !== null && {
              label: 'Remove photo',
              icon: Trash,
              isDestructive: true,
              onPress: () => change.mutate(removeProfilePhoto),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
