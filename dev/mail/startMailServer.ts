import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../emulators/emulatorSuites';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server that delivers to `onMessage` only.  */
export async function startMailServer(
  port: number,
  onMessage: (message: MailMessage) => void,
): Promise<{ port: number; stop(): Promise<void> }> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream),
      );
      onMessage({
        to: envelope.rcptTo.map(({ address }) => address).join(', '),
        subject,
        text,
      });
      acknowledge();
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    port: (server.server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
