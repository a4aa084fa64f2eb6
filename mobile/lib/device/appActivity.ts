import { AppState } from 'react-native';
import type { Unsubscribe } from '@/lib/services/store';

export interface AppActivity {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

// iOS reports `inactive` while a system dialog covers the app, which is still the foreground.
export const nativeAppActivity: AppActivity = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
