import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getAuthenticatedHealth } from '@/api/generated/api';
import { ApiImage, Button, Column, Text } from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';
import { useColors } from '@/theme';

interface PageImageProps {
  path: string;
  label: string;
  onAspectRatio: (aspectRatio: number) => void;
}

/** Fills its parent. */
export function PageImage({ path, label, onAspectRatio }: PageImageProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(1);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  async function retryLoad() {
    setStatus('loading');
    try {
      // An image request cannot renew an expired token, and an ordinary request does.
      await getAuthenticatedHealth();
      setAttemptCount(attemptCount + 1);
    } catch {
      setStatus('failed');
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <ApiImage
        key={attemptCount}
        path={path}
        accessibilityLabel={label}
        contentFit="fill"
        allowDownscaling={false}
        onLoad={({ source }) => {
          setStatus('loaded');
          onAspectRatio(source.width / source.height);
        }}
        onError={() => (attemptCount === 1 ? void retryLoad() : setStatus('failed'))}
        style={StyleSheet.absoluteFill}
      />
      {status !== 'loaded' && (
        <Column fill align="center" justify="center">
          {status === 'loading' ? (
            <ActivityIndicator aria-label="Loading" color={colors.foregroundMuted} />
          ) : (
            <>
              <Text color="foregroundMuted" align="center">
                {isOnline ? 'This page didn’t load.' : 'This page isn’t saved on this phone.'}
              </Text>
              <Button compact variant="secondary" label="Retry" onPress={retryLoad} />
            </>
          )}
        </Column>
      )}
    </View>
  );
}
