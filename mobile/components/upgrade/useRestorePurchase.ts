import { getErrorMessage } from '@sidehill/core/api';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/lib/services/hooks';

interface RestorePurchase {
  restorePurchase: () => void;
  isRestoring: boolean;
  /** Why the latest attempt did not end with Pro. */
  failureMessage: string | null;
}

export function useRestorePurchase(onRestored: () => void): RestorePurchase {
  const { profile } = useAccount();
  const {
    mutate,
    isPending,
    data: isPro,
    error,
  } = useMutation({
    mutationFn: profile.restorePurchase,
    onSuccess: (isRestored) => isRestored && onRestored(),
  });
  const notFoundMessage = isPro === false ? 'No active Pro plan was found for this account.' : null;
  return {
    restorePurchase: mutate,
    isRestoring: isPending,
    failureMessage: error ? getErrorMessage(error) : notFoundMessage,
  };
}
