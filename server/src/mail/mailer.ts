import { createTransport, type NodemailerError } from 'nodemailer';
import { ApiError, UnavailableError } from '../http/responses.js';

const SMTP_TIMEOUT_MS = 10_000;

/** SMTP replies to RCPT TO that mean the mailbox is invalid or does not exist. */
const BAD_MAILBOX_REPLY_CODES = [501, 550, 551, 553];

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

function convertSmtpError({ code, command, responseCode }: NodemailerError): ApiError {
  if (command === 'RCPT TO' && BAD_MAILBOX_REPLY_CODES.includes(responseCode ?? 0)) {
    return new ApiError(422, 'emailRejected', 'The mail server rejected this e-mail address');
  }
  // The original message can quote the recipient, so it stays out of the log.
  const cause = new Error(`SMTP failure: ${JSON.stringify({ code, command, responseCode })}`);
  return new UnavailableError('The mail server is unavailable', { cause });
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport
        .sendMail({ ...message, from: { name: 'Takedeck', address: senderAddress } })
        .catch((error: NodemailerError) => {
          throw convertSmtpError(error);
        });
    },
  };
}
