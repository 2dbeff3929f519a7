import { createSession } from '../../../domain/recipes/brewSession';
import { buildJournalPrefill } from '../../../domain/recipes/buildJournalPrefill';
import { buildRecipe } from '../../support/buildRecipe';

it.each([
  ['JX-Pro', '24'],
  ['jx pro', '24'],
  ['Fellow Ode', undefined],
  [null, undefined],
])(
  'with a JX-Pro recipe and the grinder %p, prefills the grind setting %p',
  (userGrinder, expected) => {
    const recipe = buildRecipe({ grinder: 'JX-Pro', grindSetting: '24' });

    const prefill = buildJournalPrefill(createSession(recipe, 0), userGrinder);

    expect(prefill.grindSetting).toBe(expected);
  },
);
