import { signOut } from '@sidehill/core/account';
import { type ApiClient, ApiError } from '@sidehill/core/api';
import type { SessionStorage } from './sessionStorage';

/**
 * Revokes on the server each session that was signed out on this phone, possibly with no signal.
 * @throws if the server is unreachable; the remaining tokens stay stored for the next call.
 */
export async function revokeSignedOutTokens(
  storage: SessionStorage,
  createClient: (token: string) => ApiClient,
): Promise<void> {
  for (const token of await storage.readSignedOutTokens()) {
    try {
      await signOut(createClient(token));
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) throw error;
    }
    const storedTokens = await storage.readSignedOutTokens();
    await storage.writeSignedOutTokens(storedTokens.filter((stored) => stored !== token));
  }
}
