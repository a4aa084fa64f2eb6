import type { AppDependencies } from '../dependencies';

/** Logs a failure instead of throwing, because the invitation also appears in the app. */
export async function sendInvitationMail(
  { mailer, logger }: AppDependencies,
  ownerEmail: string,
  recipientEmail: string,
): Promise<void> {
  const paragraphs = [
    `${ownerEmail} invited you to see their live position in Sidehill.`,
    'To accept, sign in to the Sidehill phone app with this address and open Share on the map. Live sharing needs Sidehill Pro.',
    "Accepting doesn't share your own position. If you don't know the sender, ignore this e-mail.",
  ];
  try {
    await mailer.sendMail({
      to: recipientEmail,
      subject: 'Invitation to live sharing in Sidehill',
      text: paragraphs.join('\n\n'),
    });
  } catch (error) {
    logger.warn({ err: error }, 'Sending an invitation failed');
  }
}
