import { atnDriver } from './atn';
import { sigBdxDriver } from './sigBdx';
import { terrapinDriver } from './terrapin';
import { truPulseDriver } from './truPulse';
import type { Advertisement, RangefinderDriver } from './types';

export const DRIVER_IDS = ['sigBdx', 'terrapin', 'atn', 'truPulse'] as const;
export type DriverId = (typeof DRIVER_IDS)[number];

export const DRIVERS: Record<DriverId, RangefinderDriver> = {
  sigBdx: sigBdxDriver,
  terrapin: terrapinDriver,
  atn: atnDriver,
  truPulse: truPulseDriver,
};

export function findDriverId(advertisement: Advertisement): DriverId | undefined {
  return DRIVER_IDS.find((id) => DRIVERS[id].matchesAdvertisement(advertisement));
}
