import {
  countUnsyncedChanges,
  describeRejectedChange,
  describeSyncStatus,
  formatKey,
} from '@sidehill/core/sync';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/lib/services/hooks';

const MAX_LISTED_REJECTION_COUNT = 20;

export function SyncSection({ nowMs }: { nowMs: number }): ReactNode {
  const { session, sync } = useAccount();
  const status = useStore(sync.status);
  const hasToken = useStore(session.store, (state) => state.token !== null);
  const manualSync = useMutation({ mutationFn: sync.retryRejected });
  const { title, lastSynced, failure } = describeSyncStatus(status, nowMs);
  const icon = countUnsyncedChanges(status) > 0 ? 'cloud-upload-outline' : 'cloud-done-outline';

  return (
    <Section title="Sync">
      <ListRow title={title} subtitle={lastSynced} leading={<IconTile name={icon} />} />
      {failure !== null && <Notice tone="warning" message={failure} />}
      {status.rejectedChanges.slice(0, MAX_LISTED_REJECTION_COUNT).map((change) => (
        <Notice
          key={formatKey(change)}
          tone="error"
          message={`${describeRejectedChange(change)} didn't sync. ${change.reason}`}
        />
      ))}
      {hasToken ? (
        <Button
          variant="outlined"
          icon="sync-outline"
          label="Sync now"
          isLoading={manualSync.isPending}
          onPress={manualSync.mutate}
        />
      ) : (
        <Button variant="outlined" label="Sign in to sync" onPress={session.requireSignIn} />
      )}
    </Section>
  );
}
