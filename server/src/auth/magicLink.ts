import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import type { Mail } from '../mail/mailer';
import { CODE_LIFETIME_MINUTES, createSignInCode } from './signInCodes';

/** Mails a sign-in link and code to `email`, whether or not it has an account. */
export async function sendMagicLink(
  { database, clock, mailer, publicUrl }: AppDependencies,
  email: string,
): Promise<void> {
  const code = await createSignInCode(database, email, clock.getNowMs());
  try {
    await mailer.sendMail(composeMail(publicUrl, email, code));
  } catch (error) {
    const message =
      "We couldn't send the e-mail. Check the address, or try again in a few minutes.";
    throw new HttpError(503, 'mail_unavailable', message, { cause: error });
  }
}

function composeMail(publicUrl: string, email: string, code: string): Mail {
  // Browsers never send the fragment, so the code reaches no access log.
  const link = `${publicUrl}/sign-in#${new URLSearchParams({ email, code }).toString()}`;
  const paragraphs = [
    'Open this link to sign in to Sidehill:',
    link,
    'Or type this code in the app:',
    code,
    `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this e-mail.`,
  ];
  return { to: email, subject: 'Sign in to Sidehill', text: paragraphs.join('\n\n') };
}
