/** Seeds the development emulators. Arguments select steps by name: `venues` runs `seedVenues`. */
import { createSeedContext } from './createSeedContext';
import { seedSteps } from './seedSteps';

async function runSeed(stepNames: string[]): Promise<void> {
  const context = createSeedContext();
  const selectedNames = stepNames.map(name => `seed${name.toLowerCase()}`);
  for (const step of seedSteps) {
    if (
      selectedNames.length === 0 ||
      selectedNames.includes(step.name.toLowerCase())
    ) {
      await step(context);
    }
  }
}

runSeed(process.argv.slice(2));
