import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { AccountServices } from '@/lib/services/accountServices';
import { AccountServicesContext } from '@/lib/services/hooks';

// A failure shows at once with a retry button, and whatever must outlive a screen is in a service.
const QUERY_DEFAULTS = { retry: false, gcTime: 0, networkMode: 'always' } as const;

interface AccountProviderProps {
  account: AccountServices;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS } }),
  );
  return (
    <AccountServicesContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountServicesContext>
  );
}
