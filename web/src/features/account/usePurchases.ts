import { getErrorMessage } from '@sidehill/core/api';
import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { useAccount } from '../../services/context';

type BillingAction = 'purchase' | 'restore';

const FAILURE_MESSAGES = {
  purchased: null,
  cancelled: null,
  unavailable: 'Purchases are not available yet.',
  notFound: 'No active Pro plan was found for this account.',
};

interface Purchases {
  startAction: (action: BillingAction) => void;
  pendingAction: BillingAction | null;
  /** Why the latest action did not end with Pro. */
  failureMessage: string | null;
}

export function usePurchases(onUpgraded?: () => void): Purchases {
  const { profile } = useAccount();
  const { mutate, isPending, variables, data, error } = useMutation({
    async mutationFn(action: BillingAction): Promise<keyof typeof FAILURE_MESSAGES> {
      if (action === 'purchase') return profile.purchasePro();
      return (await profile.restorePurchase()) ? 'purchased' : 'notFound';
    },
    onSuccess(outcome) {
      if (outcome !== 'purchased') return;
      toast('You have Sidehill Pro');
      onUpgraded?.();
    },
  });
  const outcomeMessage = data ? FAILURE_MESSAGES[data] : null;

  return {
    startAction: mutate,
    pendingAction: isPending ? variables : null,
    failureMessage: error ? getErrorMessage(error) : outcomeMessage,
  };
}
