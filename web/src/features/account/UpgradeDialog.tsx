import { PRO_FEATURE_PITCHES, type ProFeature } from '@sidehill/core/account';
import { ArrowDownUp, CloudDownload, Crosshair, MountainSnow, Wind } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { RowText } from '../../ui/RowText';
import { usePurchases } from './usePurchases';

const BENEFITS = [
  {
    Icon: MountainSnow,
    title: '3D terrain',
    subtitle: 'Read benches, saddles and drainages from any side',
  },
  { Icon: Wind, title: 'HuntWind', subtitle: 'Good hours for every stand' },
  {
    Icon: ArrowDownUp,
    title: 'Import and export',
    subtitle: 'GPX and KML, to and from other apps',
  },
  {
    Icon: CloudDownload,
    title: 'Offline maps',
    subtitle: 'Up to 20 areas on your phone, with no signal',
  },
  {
    Icon: Crosshair,
    title: 'Remote Marker and live sharing',
    subtitle: 'Mark what you range, and see your partners',
  },
];

interface UpgradeDialogProps {
  feature: ProFeature;
  onUpgraded?: () => void;
}

export function UpgradeDialog({ feature, onUpgraded }: UpgradeDialogProps): ReactNode {
  const { workspace } = useAccount();
  const { startAction, pendingAction, failureMessage } = usePurchases(onUpgraded);

  return (
    <Dialog
      title="Upgrade to Pro"
      description={PRO_FEATURE_PITCHES[feature]}
      onClose={workspace.closeDialog}
      actions={
        <>
          <Button
            variant="text"
            className="mr-auto -ml-3.5"
            isBusy={pendingAction === 'restore'}
            onClick={() => startAction('restore')}
          >
            Restore purchase
          </Button>
          <Button onClick={workspace.closeDialog}>Not now</Button>
          <Button
            variant="filled"
            isBusy={pendingAction === 'purchase'}
            onClick={() => startAction('purchase')}
          >
            Get Pro for a year
          </Button>
        </>
      }
    >
      <ul className="flex flex-col gap-3">
        {BENEFITS.map(({ Icon, title, subtitle }) => (
          <li key={title} className="flex items-center gap-3 **:whitespace-normal">
            <Icon className="size-10 rounded-sm bg-accent-tint p-2.5 text-accent-text" />
            <RowText title={title} subtitle={subtitle} />
          </li>
        ))}
      </ul>
      {failureMessage && <Notice tone="warning">{failureMessage}</Notice>}
    </Dialog>
  );
}
