export interface MagicLink {
  email: string;
  code: string;
}

/** Returns the credentials of an e-mailed link, `/sign-in#email=…&code=…`, or null for another URL. */
export function parseMagicLink({ pathname, hash }: URL): MagicLink | null {
  const parameters = new URLSearchParams(hash.slice(1));
  const email = parameters.get('email');
  const code = parameters.get('code');
  return pathname === '/sign-in' && email && code ? { email, code } : null;
}

/** Returns the deep link that continues the sign-in in the phone app. */
export function buildPhoneAppUrl({ email, code }: MagicLink): string {
  return `sidehill://sign-in?${new URLSearchParams({ email, code }).toString()}`;
}
