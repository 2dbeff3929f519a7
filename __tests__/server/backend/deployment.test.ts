import { uniq } from 'es-toolkit';
import { dependencies } from '../../../functions/package.json';
import { FUNCTIONS, TRIGGERS } from '../../support/backend/exportedFunctions';
import { listCaptures, readSources } from '../../support/backend/sourceFiles';

it.each(Object.entries(FUNCTIONS))(
  '%s has an instance limit',
  (_name, { __endpoint }) => {
    expect(__endpoint.maxInstances).toBeGreaterThan(0);
  },
);

it.each(Object.entries(TRIGGERS))(
  '%s is retried after a failure',
  (_name, { __endpoint }) => {
    expect(__endpoint.eventTrigger.retry).toBe(true);
  },
);

it('exports every function that the source defines', () => {
  const definedNames = listCaptures(
    readSources('functions/src', '.ts'),
    /^export const (\w+) =\s+(?:define\w*(?:Callable|Trigger)|on[A-Z]\w+)\b/gm,
  );

  expect(Object.keys(FUNCTIONS).sort()).toEqual(definedNames.sort());
});

// Locally an unlisted package still resolves, from the workspace root.
it('lists exactly the packages that the compiled functions require', () => {
  const packageNames = listCaptures(
    readSources('functions/lib', '.js'),
    /require\("(?!\.|node:)((?:@[\w-]+\/)?[\w.-]+)/g,
  );

  expect(Object.keys(dependencies).sort()).toEqual(uniq(packageNames).sort());
});
