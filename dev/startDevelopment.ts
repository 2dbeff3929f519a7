/** Usage: npm run dev -- [--lan <this computer's address>] */
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { DEVELOPMENT_SUITE, LOOPBACK_HOST } from './emulators/emulatorSuites';
import { prepareEmulatorServer } from './emulators/prepareEmulatorServer';
import { METRO_ORIGIN, METRO_PORT, PREVIEW_PAGE_PATH } from './metroAddress';
import { forwardPort } from './processes/forwardPort';
import { requireFreePorts } from './processes/requireFreePorts';
import { runCommand } from './processes/runCommand';
import { runProcess } from './processes/runProcess';
import { runWithServers, type Server } from './processes/runWithServers';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';

const MAIL_SERVER: Server = {
  name: 'The SMTP server',
  command: 'tsx dev/mail/runMailServer.ts',
};
const METRO_SERVER: Server = {
  name: 'Metro',
  command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${METRO_PORT}`,
};

async function exposeToLocalNetwork(address: string): Promise<void> {
  const { auth, firestore, functions } = DEVELOPMENT_SUITE.emulators;
  for (const port of [METRO_PORT, auth.port, firestore.port, functions.port]) {
    await forwardPort(address, port);
  }
}

function printInstructions(): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  console.log(`
Peaberry is ready. Open it in one of these:
  iOS       npm run ios
  Android   npm run android
  Browser   ${METRO_ORIGIN}${PREVIEW_PAGE_PATH}
The first load builds the bundle, which takes a few minutes.

Test logins, all with the password ${TEST_PASSWORD}:
${loginLines.join('\n')}

Sign-in codes are printed here. Ctrl-C stops everything.`);
}

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  await requireFreePorts({ Metro: METRO_PORT });
  if (lan) {
    await exposeToLocalNetwork(lan);
  }
  const servers = [
    await prepareEmulatorServer(DEVELOPMENT_SUITE),
    MAIL_SERVER,
    METRO_SERVER,
  ];

  await runWithServers(servers, async signal => {
    console.log('Seeding…');
    await runProcess('tsx', ['dev/seed/runSeed.ts'], { signal });
    printInstructions();
    await once(signal, 'abort');
  });
});
