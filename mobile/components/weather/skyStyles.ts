import type { Sky } from '@sidehill/core/weather';
import type { IconName } from '@/components/ui/Icon';

export const SKY_STYLES: Record<Sky, { label: string; icon: IconName; nightIcon: IconName }> = {
  clear: { label: 'Clear', icon: 'sunny-outline', nightIcon: 'moon-outline' },
  partlyCloudy: {
    label: 'Partly cloudy',
    icon: 'partly-sunny-outline',
    nightIcon: 'cloudy-night-outline',
  },
  cloudy: { label: 'Cloudy', icon: 'cloudy-outline', nightIcon: 'cloudy-outline' },
  rain: { label: 'Rain', icon: 'rainy-outline', nightIcon: 'rainy-outline' },
  snow: { label: 'Snow', icon: 'snow-outline', nightIcon: 'snow-outline' },
};
