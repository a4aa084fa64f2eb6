import { describeRejectedChange, describeSyncStatus, formatKey } from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAccount, useAppServices } from '../../services/context';
import { useSyncStatus } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { RowText } from '../../ui/RowText';
import { Section } from '../../ui/Section';

export function SyncSection(): ReactNode {
  const { clock } = useAppServices();
  const { sync } = useAccount();
  const status = useSyncStatus();
  const { title, lastSynced, failure } = describeSyncStatus(status, clock.getNowMs());
  const retry = useMutation({ mutationFn: sync.retryRejected });

  return (
    <Section title="Sync">
      <div className="flex items-center gap-2">
        <RowText title={title} subtitle={lastSynced} />
        <Button icon={RefreshCw} isBusy={retry.isPending} onClick={() => retry.mutate()}>
          Sync now
        </Button>
      </div>
      {failure && <Notice tone="warning">{failure}</Notice>}
      {status.rejectedChanges.length > 0 && (
        <Notice tone="error">
          <ul className="flex flex-col gap-2">
            {status.rejectedChanges.map((change) => (
              <li key={formatKey(change)}>
                <p className="font-semibold">{describeRejectedChange(change)}</p>
                {change.reason}
              </li>
            ))}
          </ul>
        </Notice>
      )}
    </Section>
  );
}
