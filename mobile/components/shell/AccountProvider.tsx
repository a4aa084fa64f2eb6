import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { AccountServices } from '@/lib/services/accountServices';
import { AccountServicesContext } from '@/lib/services/hooks';

const DEFAULT_OPTIONS = {
  // A failure shows at once with a retry button, and whatever must outlive a screen is in a service.
  queries: { retry: false, gcTime: 0, networkMode: 'always' },
  // With a finite gcTime, a pending mutation whose screen has closed restarts its timer forever.
  mutations: { gcTime: Infinity, networkMode: 'always' },
} as const;

interface AccountProviderProps {
  account: AccountServices;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  return (
    <AccountServicesContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountServicesContext>
  );
}
