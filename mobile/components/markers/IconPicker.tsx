import { MARKER_ICON_LABELS, MARKER_ICONS, type MarkerIcon } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { ChoiceGrid } from '@/components/ui/ChoiceGrid';
import { useColors } from '@/lib/theme/useTheme';
import { MarkerGlyph } from './MarkerBadge';

interface IconPickerProps {
  value: MarkerIcon;
  onChange: (icon: MarkerIcon) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  const colors = useColors();
  const choices = MARKER_ICONS.map((icon) => ({
    value: icon,
    label: MARKER_ICON_LABELS[icon],
    picture: (
      <MarkerGlyph icon={icon} size={30} fill={icon === value ? colors.accentText : colors.text} />
    ),
  }));
  return <ChoiceGrid label="Icon" choices={choices} value={value} onChange={onChange} />;
}
