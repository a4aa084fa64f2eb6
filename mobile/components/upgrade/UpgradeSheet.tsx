import { getErrorMessage } from '@sidehill/core/api';
import { SPACING } from '@sidehill/core/theme';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { Button } from '@/components/ui/Button';
import { ControlLabel } from '@/components/ui/ControlLabel';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { PRO_FEATURE_PITCHES, type ProFeature } from '@sidehill/core/account';
import { useAccount } from '@/lib/services/hooks';
import { useRestorePurchase } from './useRestorePurchase';

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'cloud-download-outline',
    title: 'Offline maps',
    description: 'Up to 20 areas, with no signal',
  },
  { icon: 'leaf-outline', title: 'HuntWind', description: 'Good hours for every stand' },
  { icon: 'scan-outline', title: 'Remote Marker', description: 'Works with any rangefinder' },
  { icon: 'people-outline', title: 'Live sharing', description: 'Only with partners you choose' },
  {
    icon: 'cube-outline',
    title: '3D terrain',
    description: 'Tilt, rotate and see what you can glass',
  },
];

export function UpgradeSheet({ feature }: { feature: ProFeature }): ReactNode {
  const { profile } = useAccount();
  const navigation = useNavigation();
  const toast = useToast();

  function finishUpgrade(): void {
    toast.show('You have Sidehill Pro');
    // A slow purchase can finish after the user has closed the sheet.
    if (navigation.isFocused()) navigation.goBack();
  }

  const { restorePurchase, isRestoring, failureMessage } = useRestorePurchase(finishUpgrade);
  const purchase = useMutation({
    mutationFn: profile.purchasePro,
    onSuccess: (result) => result === 'purchased' && finishUpgrade(),
  });

  const footer = (
    <>
      {purchase.error && <Notice tone="error" message={getErrorMessage(purchase.error)} />}
      {purchase.data === 'unavailable' && (
        <Notice tone="warning" message="Purchases are not available yet." />
      )}
      {failureMessage !== null && <Notice tone="warning" message={failureMessage} />}
      <Button label="Get Pro for a year" isLoading={purchase.isPending} onPress={purchase.mutate} />
      <Row>
        <Button variant="text" label="Restore" isLoading={isRestoring} onPress={restorePurchase} />
        <Button variant="text" label="Not now" onPress={navigation.goBack} />
      </Row>
    </>
  );

  return (
    <ModalSheet title="Upgrade to Pro" subtitle={PRO_FEATURE_PITCHES[feature]} footer={footer}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.benefit}>
          <IconTile name={icon} />
          <ControlLabel label={title} description={description} />
        </View>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
