import getPort from 'get-port';
import { MailDev } from 'maildev';

export interface MailInbox {
  smtpUrl: string;
  webUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that shows each mail on a web page and delivers none. */
export async function startMailInbox(host: string): Promise<MailInbox> {
  const smtpPort = await getPort({ host, port: 1025 });
  const webPort = await getPort({ host, port: 1080 });
  const mailDev = new MailDev({
    ip: host,
    smtp: smtpPort,
    webIp: host,
    web: webPort,
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  await mailDev.start();
  return {
    smtpUrl: `smtp://${host}:${smtpPort}`,
    webUrl: `http://${host}:${webPort}`,
    stop: () => mailDev.stop(),
  };
}
