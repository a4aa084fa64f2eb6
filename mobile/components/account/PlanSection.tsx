import { getExpiryWarningDays } from '@sidehill/core/account';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useToast } from 'react-native-toast-notifications';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ProExpiryNotice } from '@/components/upgrade/ProExpiryNotice';
import { useRestorePurchase } from '@/components/upgrade/useRestorePurchase';
import { openUpgradeSheet, useIsPro, useUser } from '@/lib/profile/hooks';

export function PlanSection({ nowMs }: { nowMs: number }): ReactNode {
  const user = useUser();
  const isPro = useIsPro();
  const toast = useToast();
  const { restorePurchase, isRestoring, failureMessage } = useRestorePurchase(() =>
    toast.show('You have Sidehill Pro'),
  );
  const remainingDays = getExpiryWarningDays(user, nowMs);

  return (
    <Section title="Plan">
      <ListRow
        title={isPro ? 'Sidehill Pro' : 'Free'}
        subtitle={user.email}
        leading={<IconTile name="person-outline" />}
      >
        {user.proExpiresAt !== null && (
          <Text variant="secondary" color="secondaryText">
            {isPro ? 'Until' : 'Pro ended'} {format(user.proExpiresAt, 'PP')}
          </Text>
        )}
      </ListRow>
      {remainingDays !== null && <ProExpiryNotice remainingDays={remainingDays} />}
      {(!isPro || remainingDays !== null) && (
        <Button
          label={isPro ? 'Renew Pro' : 'Upgrade to Pro'}
          onPress={() => openUpgradeSheet('general')}
        />
      )}
      <Button
        variant="text"
        label="Restore purchase"
        isLoading={isRestoring}
        onPress={restorePurchase}
      />
      {failureMessage !== null && <Notice tone="warning" message={failureMessage} />}
    </Section>
  );
}
