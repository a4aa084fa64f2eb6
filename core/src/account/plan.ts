import { millisecondsInDay } from 'date-fns/constants';
import type { PlanStatus } from './schemas';

const EXPIRY_WARNING_DAYS = 14;

export function hasActivePro({ plan, proExpiresAt }: PlanStatus, nowMs: number): boolean {
  return plan === 'pro' && proExpiresAt !== null && Date.parse(proExpiresAt) > nowMs;
}

/** Returns the days left, rounded up, if an active Pro plan ends within 14 days; otherwise null. */
export function getExpiryWarningDays(status: PlanStatus, nowMs: number): number | null {
  if (status.proExpiresAt === null || !hasActivePro(status, nowMs)) return null;
  const remainingDays = Math.ceil((Date.parse(status.proExpiresAt) - nowMs) / millisecondsInDay);
  return remainingDays <= EXPIRY_WARNING_DAYS ? remainingDays : null;
}
