import { createContext, useContext } from 'react';
import type { AccountServices } from './accountServices';
import type { Services } from './createServices';

export const ServicesContext = createContext<Services | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}

/** Returns the signed-in account's services. Only routes under `app/(account)` may call it. */
export function useAccount(): AccountServices {
  const account = useContext(AccountServicesContext);
  if (!account) throw new Error('useAccount must be called inside AccountServicesContext');
  return account;
}
