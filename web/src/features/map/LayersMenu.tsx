import { MAP_OVERLAYS } from '@sidehill/core/mapStyle';
import { RECORD_TYPES } from '@sidehill/core/records';
import { MAP_STYLE_NAMES } from '@sidehill/core/tiles';
import { Layers } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAppServices } from '../../services/context';
import { usePreferences } from '../../services/hooks';
import { MapButton } from '../../ui/MapButton';
import { Popover } from '../../ui/Popover';
import { Section } from '../../ui/Section';
import { Switch } from '../../ui/Switch';
import { LandLegend } from '../land/LandLegend';
import { RECORD_TYPE_LABELS } from '../records/labels';
import { useShortcut } from '../shell/useShortcut';
import { BaseMapPicker } from './BaseMapPicker';
import { LineLegend } from './LineLegend';

export function LayersMenu(): ReactNode {
  const { preferences } = useAppServices();
  const { styleName, overlays, visibleRecordTypes } = usePreferences();

  useShortcut('b', () => {
    const nextIndex = (MAP_STYLE_NAMES.indexOf(styleName) + 1) % MAP_STYLE_NAMES.length;
    preferences.setState({ styleName: MAP_STYLE_NAMES[nextIndex] });
  });

  return (
    <Popover
      label="Layers"
      side="left"
      trigger={
        <MapButton label="Layers">
          <Layers className="size-5" />
        </MapButton>
      }
    >
      <Section title="Base map">
        <BaseMapPicker
          value={styleName}
          onChange={(name) => preferences.setState({ styleName: name })}
        />
      </Section>
      <Section title="Overlays">
        {MAP_OVERLAYS.map(({ name, label }) => (
          <Switch
            key={name}
            label={label}
            isOn={overlays[name]}
            onChange={(isOn) => preferences.setState({ overlays: { ...overlays, [name]: isOn } })}
          />
        ))}
      </Section>
      <Section title="Saved items">
        {RECORD_TYPES.map((type) => (
          <Switch
            key={type}
            label={RECORD_TYPE_LABELS[type]}
            isOn={visibleRecordTypes[type]}
            onChange={(isOn) =>
              preferences.setState({ visibleRecordTypes: { ...visibleRecordTypes, [type]: isOn } })
            }
          />
        ))}
      </Section>
      {overlays.land && (
        <Section title="Land legend">
          <LandLegend />
        </Section>
      )}
      {styleName !== 'satellite' && (
        <Section title="Line legend">
          <LineLegend />
        </Section>
      )}
    </Popover>
  );
}
