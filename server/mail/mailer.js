import { SECOND_MS } from '@inglenook/domain/durations';
import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that the app can say why no code is coming.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * @param {{ smtpUrl: string, mailFrom: string }} config
 * @returns {{ sendMail: (message: { to: string, subject: string, text: string }) => Promise }}
 */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = {
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return nodemailer.createTransport(transport, { from: mailFrom });
}
