import type { StyleSpecification } from '@maplibre/maplibre-react-native';

/** The drawing order of the app's own layers, from bottom to top. */
const LAYER_SLOTS = ['analysis', 'shapes', 'tracks', 'markers', 'tools', 'position'] as const;
export type LayerSlot = (typeof LAYER_SLOTS)[number];

/** Returns the `beforeId` that puts a layer in `slot`. */
export function getSlotLayerId(slot: LayerSlot): string {
  return `slot-${slot}`;
}

/**
 * Returns `style` with an invisible layer for each slot. Mount order cannot order layers: after a
 * style change, Android adds the sources again in hash order.
 */
export function addLayerSlots(style: StyleSpecification): StyleSpecification {
  const slotLayers = LAYER_SLOTS.map(
    (slot) =>
      ({ id: getSlotLayerId(slot), type: 'background', layout: { visibility: 'none' } }) as const,
  );
  return { ...style, layers: [...style.layers, ...slotLayers] };
}
