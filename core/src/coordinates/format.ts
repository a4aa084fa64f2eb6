import type { AccountSettings } from '../account';
import { type Position, wrapLongitude } from '../geodesy';
import { mgrs } from './mgrs';

export type CoordFormat = AccountSettings['coordFormat'];

/** Five decimals resolve about 1 m, as ten MGRS digits do. */
const DECIMAL_COUNT = 5;
const MIN_MGRS_LAT = -80;
const MAX_MGRS_LAT = 84;

/**
 * Returns "45.00000, -110.00000" or "12T WQ 78815 83436". The polar regions, which have no UTM
 * zone, are always decimal.
 */
export function formatCoordinates(position: Position, coordFormat: CoordFormat): string {
  const { lat } = position;
  const lon = wrapLongitude(position.lon);
  if (coordFormat === 'mgrs' && lat >= MIN_MGRS_LAT && lat <= MAX_MGRS_LAT) {
    return mgrs.forward([lon, lat]).replace(/([A-Z]{2})(\d{5})(\d{5})$/, ' $1 $2 $3');
  }
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}
