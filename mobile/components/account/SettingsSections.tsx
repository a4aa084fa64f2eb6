import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreference } from '@/lib/preferences/usePreference';
import { useRequirePro, useUser } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';

export function SettingsSections(): ReactNode {
  const { profile } = useAccount();
  const user = useUser();
  const requirePro = useRequirePro();
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={{ imperial: 'Imperial', metric: 'Metric' }}
          value={user.units}
          onChange={(units) => profile.updateSettings({ units })}
        />
      </Section>
      <Section title="Coordinates">
        <SegmentedControl
          label="Coordinates"
          options={{ dd: 'Decimal', mgrs: 'MGRS' }}
          value={user.coordFormat}
          onChange={(coordFormat) => profile.updateSettings({ coordFormat })}
        />
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={{ system: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' }}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <ListRow
        title="Devices"
        subtitle="Pair a Bluetooth rangefinder"
        leading={<IconTile name="bluetooth-outline" />}
        onPress={() => requirePro('devices', () => router.navigate('/devices'))}
      />
    </>
  );
}
