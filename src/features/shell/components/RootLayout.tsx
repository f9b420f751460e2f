import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { restoreLogin, useLoginStore } from '@/api/login';
import { createQueryClient } from '@/api/queryClient';
import { Toasts } from '@/components/ui';
import { fontAssets, useColors, useThemeName } from '@/theme';

import { useStackOptions } from '../hooks/useStackOptions';

export function RootLayout() {
  const colors = useColors();
  const themeName = useThemeName();
  const stackOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoginRestored = useLoginStore((state) => state.isRestored);
  const isSignedIn = useLoginStore((state) => state.login !== null);
  const isReady = isLoginRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoreLogin(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <Toasts />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function SignedOutLayout() {
  const stackOptions = useStackOptions();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="sign-in" />
      </Stack>
    </QueryClientProvider>
  );
}
