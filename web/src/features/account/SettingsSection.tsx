import { getErrorMessage } from '@sidehill/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { usePreferences, useUser } from '../../services/hooks';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function SettingsSection(): ReactNode {
  const { profile } = useAccount();
  const { preferences } = useAppServices();
  const { appearance } = usePreferences();
  const user = useUser();
  // Mutations of one scope run in order, so an earlier response never replaces a later one.
  const update = useMutation({ mutationFn: profile.updateSettings, scope: { id: 'settings' } });
  const { units, coordFormat } = { ...user, ...(update.isPending && update.variables) };

  return (
    <Section title="Settings">
      <div className="grid sm:grid-cols-[2fr_3fr] items-center gap-2">
        <span className="font-semibold">Units</span>
        <SegmentedControl
          label="Units"
          options={{ imperial: 'Imperial', metric: 'Metric' }}
          value={units}
          onChange={(value) => update.mutate({ units: value })}
        />
        <span className="font-semibold">Coordinates</span>
        <SegmentedControl
          label="Coordinates"
          options={{ dd: 'Decimal', mgrs: 'MGRS' }}
          value={coordFormat}
          onChange={(value) => update.mutate({ coordFormat: value })}
        />
        <span className="font-semibold">Appearance</span>
        <SegmentedControl
          label="Appearance"
          options={{ system: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' }}
          value={appearance}
          onChange={(value) => preferences.setState({ appearance: value })}
        />
      </div>
      {update.error && <Notice tone="error">{getErrorMessage(update.error)}</Notice>}
    </Section>
  );
}
