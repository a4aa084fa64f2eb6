import type { ServiceNotification } from '@/lib/backgroundLocation/serviceNotification';

export interface FakeServiceNotification extends ServiceNotification {
  /** Null while no notification is shown. */
  title: string | null;
}

export function createFakeServiceNotification(): FakeServiceNotification {
  const fake: FakeServiceNotification = {
    title: null,
    requestPermission: () => Promise.resolve(),
    showNotification(title) {
      fake.title = title;
      return Promise.resolve();
    },
    hideNotification() {
      fake.title = null;
      return Promise.resolve();
    },
  };
  return fake;
}
