import { getExpiryWarningDays } from '@sidehill/core/account';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { useIsPro, useUser } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { RowText } from '../../ui/RowText';
import { Section } from '../../ui/Section';
import { usePurchases } from './usePurchases';

export function PlanSection(): ReactNode {
  const { clock } = useAppServices();
  const { workspace } = useAccount();
  const user = useUser();
  const isPro = useIsPro();
  const { startAction, pendingAction, failureMessage } = usePurchases();
  const isEndingSoon = getExpiryWarningDays(user, clock.getNowMs()) !== null;

  return (
    <Section title="Plan">
      <div className="flex flex-wrap items-center gap-2 max-sm:*:first:basis-full">
        <RowText
          title={isPro ? 'Sidehill Pro' : 'Free'}
          subtitle={describeExpiry(user.proExpiresAt, isPro)}
        />
        <Button isBusy={pendingAction === 'restore'} onClick={() => startAction('restore')}>
          Restore purchase
        </Button>
        {(!isPro || isEndingSoon) && (
          <Button
            variant="filled"
            onClick={() => workspace.openDialog({ kind: 'upgrade', feature: 'general' })}
          >
            {isPro ? 'Renew' : 'Upgrade'}
          </Button>
        )}
      </div>
      {isEndingSoon && (
        <Notice tone="warning">Pro ends soon. Renew to keep the offline maps on your phone.</Notice>
      )}
      {failureMessage && <Notice tone="warning">{failureMessage}</Notice>}
    </Section>
  );
}

function describeExpiry(proExpiresAt: string | null, isPro: boolean): string {
  if (proExpiresAt === null) return 'No ads, no time limit';
  return `${isPro ? 'Until' : 'Pro ended'} ${format(proExpiresAt, 'PP')}`;
}
