import type { RecordType } from '@sidehill/core/records';
import type { IconName } from '@/components/ui/Icon';

export const RECORD_TYPE_ICONS: Record<RecordType, IconName> = {
  marker: 'location-outline',
  track: 'footsteps-outline',
  shape: 'resize-outline',
  favorite: 'star-outline',
};
