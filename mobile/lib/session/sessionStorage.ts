import { accountSettingsSchema, userSchema } from '@sidehill/core/account';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { Adapters } from '@/lib/services/adapters';
import { readJsonItem, writeJsonItem } from '@/lib/storage/keyValueStorage';

const PROFILE_KEY = 'profile';
const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';
const NEW_PASSWORD_KEY = 'new-password';
/** The lifetime of an e-mailed code. */
const NEW_PASSWORD_LIFETIME_MS = 15 * millisecondsInMinute;

const newPasswordSchema = z.object({
  email: z.string(),
  password: z.string().optional(),
  expiresAtMs: z.number(),
});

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
  /** The password that awaits its e-mailed code. The system can end the app while mail is open. */
  readNewPassword(email: string): Promise<string | undefined>;
  writeNewPassword(email: string, password: string | undefined): Promise<void>;
  deleteNewPassword(): Promise<void>;
}

export function createSessionStorage({
  clock,
  keyValueStorage,
  secureStorage,
}: Pick<Adapters, 'clock' | 'keyValueStorage' | 'secureStorage'>): SessionStorage {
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
    async readNewPassword(email) {
      const entry = await readJsonItem(secureStorage, NEW_PASSWORD_KEY, newPasswordSchema);
      return entry?.email === email && clock.getNowMs() < entry.expiresAtMs
        ? entry.password
        : undefined;
    },
    writeNewPassword(email, password) {
      const entry = { email, password, expiresAtMs: clock.getNowMs() + NEW_PASSWORD_LIFETIME_MS };
      return secureStorage.setItem(NEW_PASSWORD_KEY, JSON.stringify(entry));
    },
    deleteNewPassword: () => secureStorage.removeItem(NEW_PASSWORD_KEY),
  };
}
