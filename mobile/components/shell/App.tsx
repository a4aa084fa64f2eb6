import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, memo, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { Services } from '@/lib/services/createServices';
import { ServicesContext } from '@/lib/services/hooks';
import { FONT_FILES } from '@/lib/theme/typography';
import { ThemeContext } from '@/lib/theme/useTheme';
import { FailureScreen } from './FailureScreen';

// ExpoRoot remounts every screen when it renders again, as it would on a change of theme.
const Router = memo(ExpoRoot);

const NATIVE_COLOR_SCHEMES = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  night: 'dark',
} as const;

interface AppProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** The root component. The splash screen stays up until the stored data and fonts are loaded. */
export function App({ services, routes }: AppProps): ReactNode {
  const status = useStore(services.store, (state) => state.status);
  const appearance = useStore(services.preferences.store, (state) => state.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  const themeName = appearance === 'system' ? systemThemeName : appearance;
  const isLoaded = status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  // Native dialogs follow the colour scheme, and a white one would spoil night vision.
  useEffect(() => Appearance.setColorScheme(NATIVE_COLOR_SCHEMES[appearance]), [appearance]);

  if (!isLoaded) return null;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={themeName}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            {status === 'ready' ? (
              <Router context={routes} />
            ) : (
              <FailureScreen
                message="Sidehill couldn't open your data. If the phone is full, free some storage."
                onRetry={() => void services.startApp()}
              />
            )}
            <StatusBar
              style={themeName === 'light' ? 'dark' : 'light'}
              hidden={themeName === 'night'}
            />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
