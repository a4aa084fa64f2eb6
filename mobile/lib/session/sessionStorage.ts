import { accountSettingsSchema, userSchema } from '@sidehill/core/account';
import { z } from 'zod';
import type { Adapters } from '@/lib/services/adapters';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';

const PROFILE_KEY = 'profile';
const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';

const profileSchema = z.object({
  user: userSchema,
  /** Settings changed on this phone that the server has not acknowledged. */
  pendingSettings: accountSettingsSchema.partial().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export interface SessionStorage {
  readProfile(): Promise<Profile | null>;
  writeProfile(profile: Profile): Promise<boolean>;
  deleteProfile(): Promise<void>;
  /** Rejects while the keychain is locked, as it is after a reboot until the first unlock. */
  readToken(userId: string): Promise<string | null>;
  writeToken(userId: string, token: string): Promise<void>;
  deleteToken(userId: string): Promise<void>;
  /** The tokens of sessions that ended on this phone and that the server has yet to revoke. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<boolean>;
}

export function createSessionStorage({
  keyValueStorage,
  secureStorage,
}: Pick<Adapters, 'keyValueStorage' | 'secureStorage'>): SessionStorage {
  const getTokenKey = (userId: string): string => `token-${userId}`;
  return {
    readProfile: () => readJsonItem(keyValueStorage, PROFILE_KEY, profileSchema),
    writeProfile: (profile) => writeJsonItem(keyValueStorage, PROFILE_KEY, profile),
    deleteProfile: () => keyValueStorage.removeItem(PROFILE_KEY),
    readToken: (userId) => secureStorage.getItem(getTokenKey(userId)),
    writeToken: (userId, token) => secureStorage.setItem(getTokenKey(userId), token),
    deleteToken: (userId) => secureStorage.removeItem(getTokenKey(userId)),
    readSignedOutTokens: async () =>
      (await readJsonItem(secureStorage, SIGNED_OUT_TOKENS_KEY, z.array(z.string()))) ?? [],
    writeSignedOutTokens: (tokens) => writeJsonItem(secureStorage, SIGNED_OUT_TOKENS_KEY, tokens),
  };
}
