import type { Marker } from '@sidehill/core/records';
import { listStandChoices } from '@sidehill/core/wind';
import { type ReactNode, useMemo } from 'react';
import { Section } from '../../ui/Section';
import { getUncoveredCenter } from '../map/camera';
import { useMapInstance } from '../map/hooks';

interface StandSelectProps {
  markers: Marker[];
  selectedStand?: Marker;
  onSelect: (stand: Marker) => void;
}

export function StandSelect({ markers, selectedStand, onSelect }: StandSelectProps): ReactNode {
  const { lat, lon } = getUncoveredCenter(useMapInstance());
  const choices = useMemo(() => {
    const nearby = listStandChoices(markers, selectedStand ?? { lat, lon });
    return nearby.sort((left, right) => left.name.localeCompare(right.name));
  }, [markers, selectedStand, lat, lon]);

  if (choices.length === 0) {
    return (
      <p className="text-secondary-text">
        Add a marker for a stand to see when the wind is right for it.
      </p>
    );
  }
  return (
    <Section title="Stand">
      <select
        aria-label="Stand"
        value={selectedStand?.id ?? ''}
        onChange={({ target }) => onSelect(choices.find(({ id }) => id === target.value)!)}
        className="h-10 rounded-sm border border-strong-border bg-card px-2"
      >
        <option value="" disabled>
          Choose one, or click a marker
        </option>
        {choices.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
    </Section>
  );
}
