import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@sidehill/server/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  /** Oldest first. A mail is listed before its sender learns that it was accepted. */
  mails: readonly Mail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a loopback port that keeps each mail in memory. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
