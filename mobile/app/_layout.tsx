import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SignInRedirect } from '@/components/signIn/SignInRedirect';
import { ToastHost } from '@/components/ui/ToastHost';
import { useServices } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/shell/FailureScreen';

export default function RootLayout(): ReactNode {
  const { store, session } = useServices();
  const colors = useColors();
  const isAccountOpen = useStore(store, (state) => state.account !== null);
  const isSignInRequired = useStore(session.store, (state) => state.isSignInRequired);

  return (
    <ToastHost>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          contentStyle: { backgroundColor: colors.screen },
        }}
      >
        <Stack.Protected guard={isAccountOpen}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isAccountOpen || isSignInRequired}>
          <Stack.Screen name="sign-in" options={{ gestureEnabled: false }} />
        </Stack.Protected>
      </Stack>
      {isAccountOpen && <SignInRedirect />}
    </ToastHost>
  );
}
