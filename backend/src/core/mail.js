import nodemailer from 'nodemailer';

// Short enough that a silent mail server is reported before the app gives up on the call.
const STEP_TIMEOUT_MS = 6000;

/** The mail interface: `send({to, subject, text})` resolves once the server has taken the mail. */
export function createSmtpMail({ SMTP_URL, MAIL_FROM }) {
  const url = new URL(SMTP_URL);
  for (const step of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    if (!url.searchParams.has(step)) url.searchParams.set(step, STEP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
  return { send: (message) => transport.sendMail(message) };
}
