import {
  startMailServer,
  type MailMessage,
} from '../../dev/mail/startMailServer';
import { registerTeardown } from './teardown';

/** Runs an SMTP server for the current test. Port 0 selects a free port. */
export async function openMailbox(port: number) {
  const messages: MailMessage[] = [];
  const server = await startMailServer(port, message => messages.push(message));
  registerTeardown(server.stop);
  return {
    messages,
    port: server.port,
    getLatestCode: () => /\d{6}/.exec(messages.at(-1).text)[0],
  };
}

/** Opens a mailbox that receives the mail of functions that run in this process. */
export async function openInProcessMailbox() {
  const mailbox = await openMailbox(0);
  process.env.SMTP_URL = `smtp://127.0.0.1:${mailbox.port}`;
  return mailbox;
}
