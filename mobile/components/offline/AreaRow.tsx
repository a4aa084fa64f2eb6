import { MAP_STYLE_LABELS } from '@sidehill/core/mapStyle';
import { SPACING } from '@sidehill/core/theme';
import { formatByteCount } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from 'react-native-progress';
import { useToast } from 'react-native-toast-notifications';
import { confirmAction } from '@/components/ui/confirmAction';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { navigateToMap } from '@/lib/map/hooks';
import { useIsOnline } from '@/lib/network/useIsOnline';
import type { DownloadFailure, OfflineArea } from '@/lib/offline/tables';
import { useAccount } from '@/lib/services/hooks';
import { useColors } from '@/lib/theme/useTheme';

const STATE_ICONS = {
  queued: 'time-outline',
  downloading: 'cloud-download-outline',
  ready: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
} as const;

const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  noSpace: 'Not enough space',
  interrupted: 'The download stopped. Try again to finish it.',
  incompatibleServer: "These maps don't work offline in this version of Sidehill.",
};

export function AreaRow({ area }: { area: OfflineArea }): ReactNode {
  const { map, offlineAreas } = useAccount();
  const colors = useColors();
  const toast = useToast();
  const isOnline = useIsOnline();

  function showOnMap(): void {
    map.showBounds(area.bbox);
    navigateToMap();
  }

  function confirmDelete(): void {
    confirmAction({
      title: `Delete "${area.name}"?`,
      message: 'You will need a signal to download it again. Your markers and tracks stay.',
      confirmLabel: 'Delete',
      onConfirm: () =>
        void offlineAreas
          .deleteArea(area.id)
          .catch(() => toast.show("Couldn't delete the area.", { type: 'danger' })),
    });
  }

  return (
    <ListRow
      title={area.name}
      subtitle={`${MAP_STYLE_LABELS[area.style]} · ${describeProgress(area, isOnline)}`}
      leading={<IconTile name={STATE_ICONS[area.state]} />}
      onPress={showOnMap}
      trailing={
        <>
          {area.state === 'failed' && (
            <IconButton
              icon="refresh"
              label={`Retry ${area.name}`}
              onPress={() => offlineAreas.retryArea(area.id)}
            />
          )}
          <IconButton icon="trash-outline" label={`Delete ${area.name}`} onPress={confirmDelete} />
        </>
      }
    >
      {area.failure !== null && (
        <Text variant="secondary" color="errorText">
          {FAILURE_MESSAGES[area.failure]}
        </Text>
      )}
      {area.state === 'downloading' && (
        <Bar
          progress={area.progress}
          animated={false}
          width={null}
          height={4}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.placeholder}
          style={styles.bar}
        />
      )}
    </ListRow>
  );
}

function describeProgress(
  { state, bytes, estimatedBytes, progress }: OfflineArea,
  isOnline: boolean,
): string {
  if (state === 'ready') return `${formatByteCount(bytes)} · Ready`;
  if (state === 'queued') return isOnline ? 'Waiting its turn' : 'Waiting for a signal';
  return `${Math.floor(progress * 100)}% of ${formatByteCount(estimatedBytes)}`;
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});
