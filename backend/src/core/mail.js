import nodemailer from 'nodemailer';

// SMTP_URL can override each of these with a query parameter.
const TIMEOUTS_MS = {
  dnsTimeout: 6000,
  connectionTimeout: 6000,
  greetingTimeout: 6000,
  // A server that is slow to acknowledge a message still delivers it, so a retry would duplicate it.
  socketTimeout: 60_000,
};

/** The mail interface: `send({to, subject, text})` resolves once the server has accepted the mail. */
export function createSmtpMail({ SMTP_URL, MAIL_FROM }) {
  const url = new URL(SMTP_URL);
  for (const [name, timeoutMs] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, timeoutMs);
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
  return { send: (message) => transport.sendMail(message) };
}

/**
 * Whether the server has permanently rejected this recipient or message (SMTP 5xx). A rejected
 * login or sender is a configuration error instead, and a retry succeeds once that is fixed.
 */
export const isPermanentRejection = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
