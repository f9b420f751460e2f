import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { buildApiUrl, buildAuthorizationHeaders } from '@/api/client';
import { getAuthenticatedHealth } from '@/api/generated/api';
import { useLoginStore } from '@/api/login';

/** An image request cannot renew an expired token. An ordinary request does, which changes the source. */
function renewExpiredToken(): void {
  void Promise.allSettled([getAuthenticatedHealth()]);
}

/** An image behind the API's login. It is cached by `path`, so a changed image needs a changed path. */
export function ApiImage({ path, ...imageProps }: Omit<ImageProps, 'source'> & { path: string }) {
  const login = useLoginStore((state) => state.login);
  const source = useMemo(
    () => ({
      uri: buildApiUrl(path),
      headers: buildAuthorizationHeaders(login),
      cacheKey: `${login?.userId}:${path}`,
    }),
    [path, login],
  );
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel=""
      onError={renewExpiredToken}
      {...imageProps}
    />
  );
}
