import type { AppActivity } from '@/lib/device/appActivity';

export interface FakeAppActivity extends AppActivity {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppActivity(): FakeAppActivity {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setInForeground(value) {
      isInForeground = value;
      for (const listener of [...listeners]) listener(value);
    },
  };
}
