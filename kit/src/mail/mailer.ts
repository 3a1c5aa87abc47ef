import {TIMEOUT_MS} from '@guiche/core/contract/route';
import {createTransport} from 'nodemailer';
import {SetupError} from '../config/setup-error';
import {isLoopback} from '../tls/loopback';
import {verifiedTls} from '../tls/trust';

export interface MailSettings {
  /** `smtps://user:pass@host:465`, or `smtp://…` with STARTTLS. */
  url: string;
  from: string;
  privateCa?: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createMailer(settings: MailSettings): Mailer {
  const url = URL.parse(settings.url);
  if (!url || !/^smtps?:$/.test(url.protocol) || url.search) {
    throw new SetupError(
      'Set SMTP_URL to smtps://user:pass@host:465, or to smtp://user:pass@host:587 for STARTTLS, with no options.',
    );
  }
  const secure = url.protocol === 'smtps:';
  const transport = createTransport({
    host: url.hostname,
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(url.hostname),
    tls: verifiedTls(settings.privateCa),
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    // Shorter than the app's wait, so that the citizen hears what failed.
    connectionTimeout: TIMEOUT_MS / 3,
    greetingTimeout: TIMEOUT_MS / 3,
    socketTimeout: TIMEOUT_MS / 1.5,
  });
  return {
    async send({to, subject, text}) {
      const recipient = {name: '', address: to};
      await transport.sendMail({
        from: settings.from,
        to: recipient,
        subject,
        text,
      });
    },
  };
}
