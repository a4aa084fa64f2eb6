import { type ApiClient, emptyResponseSchema } from '../api';
import {
  type AccountSettings,
  type MagicLinkRequest,
  type Session,
  sessionSchema,
  type SignInRequest,
  type User,
  userSchema,
  type VerifyCodeRequest,
} from './schemas';

export function signIn(api: ApiClient, body: SignInRequest): Promise<Session> {
  return api.sendRequest({
    method: 'POST',
    path: '/auth/sign-in',
    body,
    responseSchema: sessionSchema,
  });
}

export async function requestMagicLink(api: ApiClient, body: MagicLinkRequest): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: '/auth/magic-link',
    body,
    responseSchema: emptyResponseSchema,
  });
}

export function verifyCode(api: ApiClient, body: VerifyCodeRequest): Promise<Session> {
  return api.sendRequest({
    method: 'POST',
    path: '/auth/verify-code',
    body,
    responseSchema: sessionSchema,
  });
}

export async function signOut(api: ApiClient): Promise<void> {
  await api.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    responseSchema: emptyResponseSchema,
  });
}

export function fetchAccount(api: ApiClient): Promise<User> {
  return api.sendRequest({ method: 'GET', path: '/account', responseSchema: userSchema });
}

export function updateAccount(api: ApiClient, body: Partial<AccountSettings>): Promise<User> {
  return api.sendRequest({ method: 'PATCH', path: '/account', body, responseSchema: userSchema });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest({
    method: 'DELETE',
    path: '/account',
    responseSchema: emptyResponseSchema,
  });
}
