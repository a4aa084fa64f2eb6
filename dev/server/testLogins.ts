export const TEST_PASSWORD = 'sidehill-dev';

/** The accounts that `npm run dev` creates. */
export const TEST_LOGINS = [
  { email: 'free@example.com', plan: 'free', hasSamples: false, description: 'Free' },
  { email: 'pro@example.com', plan: 'pro', hasSamples: false, description: 'Pro' },
  {
    email: 'partner@example.com',
    plan: 'pro',
    hasSamples: false,
    description: 'Pro, to share with',
  },
  {
    email: 'samples@example.com',
    plan: 'pro',
    hasSamples: true,
    description: 'Pro, with sample records',
  },
] as const;
