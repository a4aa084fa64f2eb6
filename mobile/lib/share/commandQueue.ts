import type { ApiClient } from '@sidehill/core/api';
import type { CancelTimer } from '@sidehill/core/clock';
import {
  declineInvitation,
  removeContact,
  stopShareSession,
  updateViewers,
} from '@sidehill/core/share';
import type { AccountContext } from '@/lib/services/context';
import type { ShareCommand, ShareState, ShareStore } from './shareStore';

const RETRY_DELAY_MS = 30_000;

export interface CommandQueue {
  /** Stores `changes` and `command` in one write, and sends the command as soon as it can. */
  enqueueCommand(command: ShareCommand, changes: Partial<ShareState>): void;
  /** Sends the pending commands in order. Rejects if one fails; no command is ever dropped. */
  flushCommands(): Promise<void>;
}

export function createCommandQueue(
  { adapters, api, addCleanup }: Pick<AccountContext, 'adapters' | 'api' | 'addCleanup'>,
  store: ShareStore,
): CommandQueue {
  let activeFlush: Promise<void> | null = null;
  let cancelRetry: CancelTimer | undefined;
  let isClosed = false;

  async function sendPendingCommands(): Promise<void> {
    while (store.getState().pendingCommands.length > 0) {
      await sendCommand(api, store.getState().pendingCommands[0]!);
      store.setState(({ pendingCommands }) => ({ pendingCommands: pendingCommands.slice(1) }));
    }
  }

  function flushCommands(): Promise<void> {
    if (store.getState().pendingCommands.length === 0) return Promise.resolve();
    activeFlush ??= sendPendingCommands().finally(() => (activeFlush = null));
    return activeFlush;
  }

  function flushWithRetry(): void {
    flushCommands().catch(() => {
      cancelRetry?.();
      if (!isClosed) cancelRetry = adapters.clock.startTimer(flushWithRetry, RETRY_DELAY_MS);
    });
  }

  addCleanup(() => {
    isClosed = true;
    cancelRetry?.();
  });
  flushWithRetry();

  return {
    flushCommands,
    enqueueCommand(command, changes) {
      store.setState({
        ...changes,
        pendingCommands: [...store.getState().pendingCommands, command],
      });
      flushWithRetry();
    },
  };
}

function sendCommand(api: ApiClient, command: ShareCommand): Promise<void> {
  switch (command.type) {
    case 'stopSession':
      return stopShareSession(api, command.sessionId);
    case 'updateViewers':
      return updateViewers(api, command.sessionId, command.update);
    case 'removeContact':
      return removeContact(api, command.contactId);
    case 'declineInvitation':
      return declineInvitation(api, command.invitationId);
  }
}
