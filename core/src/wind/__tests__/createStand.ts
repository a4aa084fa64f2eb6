import { type Marker, markerSchema } from '../../records';
import { getTimestamp, POSITION } from '../../weather/__tests__/fixtures';

export function createStand(overrides: Partial<Marker> = {}): Marker {
  return markerSchema.parse({
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Stand',
    ...POSITION,
    icon: 'stand',
    color: 'orange',
    kind: 'manual',
    updatedAt: getTimestamp(0),
    ...overrides,
  });
}
