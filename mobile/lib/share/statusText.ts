import { SHARE_DURATION_MS } from '@sidehill/core/share';
import { format } from 'date-fns/format';
import type { EndReason, ShareState } from './shareStore';

export const END_MESSAGES: Record<EndReason, string> = {
  timeout: 'Sharing stopped after 12 hours',
  planLapsed: 'Sharing stopped because Pro ended',
  endedByServer: 'Sharing stopped on this phone',
};

export function formatAudience(viewerCount: number): string {
  if (viewerCount === 0) return 'Sharing with no one';
  return `Sharing with ${viewerCount} ${viewerCount === 1 ? 'person' : 'people'}`;
}

export function formatShareStatus({ session, viewerIds }: ShareState): string {
  if (!session) return "You're not sharing your position.";
  return `${formatAudience(viewerIds.length)} until ${format(session.startedAtMs + SHARE_DURATION_MS, 'p')}`;
}
