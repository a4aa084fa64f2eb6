import { createContext, use } from 'react';
import type { AccountServices } from './accountServices';
import type { AppServices } from './appServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices must be called below AppServicesContext');
  return services;
}

export function useAccount(): AccountServices {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called below AccountContext');
  return account;
}
