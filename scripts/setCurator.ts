/**
 * Grants or revokes the curator role: `npm run curator -- <grant|revoke> <e-mail address>`.
 * Uses Application Default Credentials and the project that `GOOGLE_CLOUD_PROJECT` names.
 */
import { runCommand } from '../dev/processes/runCommand';
import { setCuratorRole } from '../functions/src/curation/roles';

runCommand(async () => {
  const [action, email] = process.argv.slice(2);
  if ((action !== 'grant' && action !== 'revoke') || !email) {
    throw new Error(
      'Usage: npm run curator -- <grant|revoke> <e-mail address>',
    );
  }
  if (!process.env.GOOGLE_CLOUD_PROJECT) {
    throw new Error('GOOGLE_CLOUD_PROJECT must name the Firebase project');
  }

  const role = await setCuratorRole(email, action === 'grant');
  console.log(`The role of ${email} is now ${role}.`);
});
