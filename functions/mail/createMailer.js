import { limitAsync } from 'es-toolkit';
import nodemailer from 'nodemailer';

/** Microsoft 365 allows a sender three simultaneous SMTP connections. */
export const MAX_SMTP_CONNECTION_COUNT = 3;

// Nodemailer's defaults run to minutes. These let a callable report a stalled SMTP server itself.
const DEFAULT_TIMEOUTS_MS = {
  connectionTimeout: 5_000,
  greetingTimeout: 5_000,
  socketTimeout: 10_000,
};

/**
 * @typedef {{ to: string, subject: string, text: string, html: string }} Mail
 * @typedef {{ sendMail: (mail: Mail) => Promise<void> }} Mailer `sendMail` rejects unless the SMTP
 *   server accepts the message. Calls beyond `MAX_SMTP_CONNECTION_COUNT` are queued.
 */

/**
 * @param {object} options
 * @param {string} options.smtpUrl Such as `smtps://user:password@smtp.example.com`. Its query
 *   parameters are Nodemailer transport options.
 * @param {string} options.fromAddress
 * @returns {Mailer}
 */
export function createMailer({ smtpUrl, fromAddress }) {
  const transportUrl = new URL(smtpUrl);
  for (const [name, timeoutMs] of Object.entries(DEFAULT_TIMEOUTS_MS)) {
    if (!transportUrl.searchParams.has(name)) transportUrl.searchParams.set(name, timeoutMs);
  }
  // Not pooled: an idle connection would count against the limit that all functions share.
  const transport = nodemailer.createTransport(transportUrl.href, { from: fromAddress });

  async function sendMail({ to, subject, text, html }) {
    await transport.sendMail({ to, subject, text, html });
  }

  return { sendMail: limitAsync(sendMail, MAX_SMTP_CONNECTION_COUNT) };
}
