import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface SignInMail {
  recipient: string;
  code: string;
}

export interface SmtpReceiver {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It reports sign-in codes and relays nothing. */
export async function startSmtpReceiver(
  onMail: (mail: SignInMail) => void,
  options: SMTPServerOptions = {},
): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        const code = message.match(/^Subject: (\d{6})/m)?.[1] ?? '';
        envelope.rcptTo.forEach(({ address }) => onMail({ recipient: address, code }));
        callback();
      }, callback);
    },
    ...options,
  });
  smtpServer.on('error', (error) => console.warn(`SMTP receiver: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
