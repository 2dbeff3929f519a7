/** Prints each message that the development functions send, such as a sign-in code. */
import { DEVELOPMENT_SUITE } from '../emulators/emulatorSuites';
import { startMailServer } from './startMailServer';

startMailServer(DEVELOPMENT_SUITE.smtpPort, ({ to, subject, text }) =>
  console.log(`To: ${to}\nSubject: ${subject}\n${text}`),
);
