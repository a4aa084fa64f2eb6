import { contactSchema, invitationSchema, viewersUpdateSchema } from '@sidehill/core/share';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '@/lib/services/context';
import type { FileStorage } from '@/lib/storage/fileStorage';
import { decodeJson, encodeJson } from '@/lib/storage/jsonBytes';

const STATE_PATH = 'share.json';

const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('stopSession'), sessionId: z.string() }),
  z.object({
    type: z.literal('updateViewers'),
    sessionId: z.string(),
    update: viewersUpdateSchema,
  }),
  z.object({ type: z.literal('removeContact'), contactId: z.string() }),
  z.object({ type: z.literal('declineInvitation'), invitationId: z.string() }),
]);
/** A change that is in effect on the phone and that the server has yet to acknowledge. */
export type ShareCommand = z.infer<typeof commandSchema>;

const sessionSchema = z.object({ id: z.string(), revision: z.int(), startedAtMs: z.number() });
export type LocalSession = z.infer<typeof sessionSchema>;

const stateSchema = z.object({
  contacts: z.array(contactSchema),
  invitations: z.array(invitationSchema),
  /** The ids of the contacts chosen for the running session, or for the next one. */
  viewerIds: z.array(z.string()),
  session: sessionSchema.nullable(),
  /** Why sharing ended without the user stopping it. Null once they have seen it. */
  endReason: z.enum(['timeout', 'planLapsed', 'endedByServer']).nullable(),
  pendingCommands: z.array(commandSchema),
});
export type ShareState = z.infer<typeof stateSchema>;
export type EndReason = NonNullable<ShareState['endReason']>;
export type ShareStore = StoreApi<ShareState>;

const INITIAL_STATE: ShareState = {
  contacts: [],
  invitations: [],
  viewerIds: [],
  session: null,
  endReason: null,
  pendingCommands: [],
};

export async function loadShareStore({
  files,
  addCleanup,
}: Pick<AccountContext, 'files' | 'addCleanup'>): Promise<ShareStore> {
  const storedState = await readState(files).catch(() => INITIAL_STATE);
  const store = createStore(() => storedState);
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(): void {
    lastWrite = Promise.allSettled([lastWrite.then(() => writeState(files, store.getState()))]);
  }

  addCleanup(() => lastWrite);
  addCleanup(store.subscribe(enqueueWrite));
  return store;
}

async function readState(files: FileStorage): Promise<ShareState> {
  return decodeJson(await files.readBytes(STATE_PATH), stateSchema);
}

/**
 * An outdated state would resume a stopped session at the next launch, so a failed write deletes
 * it. Unlike a database row, a file can be deleted while the disk is full.
 */
async function writeState(files: FileStorage, state: ShareState): Promise<void> {
  try {
    await files.writeBytes(STATE_PATH, encodeJson(state));
  } catch {
    files.deletePath(STATE_PATH);
  }
}
