import nodemailer from 'nodemailer';

// A reader is waiting for the response, so an unresponsive SMTP server must fail quickly.
const SMTP_TIMEOUT_MS = 8_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to, subject, text }),
  };
}
