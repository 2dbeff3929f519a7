import { act, renderHook } from '@testing-library/react-native';
import type { BrewEntry } from '../../../domain/journal/types';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';
import { useBrewCalendar } from '../../../src/hooks/journal/useBrewCalendar';
import {
  useBrewForm,
  type BrewFormSource,
} from '../../../src/hooks/journal/useBrewForm';
import { EnglishProvider } from '../../support/EnglishProvider';
import { getPastLocalDate } from '../../support/journal/brewEntries';

jest.mock('../../../src/hooks/auth/useSession', () => ({
  useSession: () => ({ userId: null, user: undefined }),
}));

const RECIPE = { id: 'recipe-1', title: 'Everyday V60' };

function renderBrewForm(source: BrewFormSource, entries: BrewEntry[] = []) {
  return renderHook(() => useBrewForm(entries, source), {
    wrapper: EnglishProvider,
  }).result;
}

describe('selecting a method', () => {
  it('keeps prefilled amounts when the method is already selected', () => {
    const result = renderBrewForm({
      prefill: { method: 'v60', doseG: 22, yieldG: 360 },
    });

    act(() => result.current.selectMethod('v60'));

    expect(result.current.form.getValues()).toMatchObject({
      doseG: '22',
      yieldG: '360',
    });
  });

  it("removes the previous method's recipe from an edited entry", () => {
    const entry = buildSampleEntry({
      recipeId: RECIPE.id,
      recipeTitle: RECIPE.title,
    });
    const result = renderBrewForm({ entry }, [entry]);

    act(() => result.current.selectMethod('espresso'));

    expect(result.current.form.getValues()).toMatchObject({
      recipeId: null,
      recipeTitle: null,
    });
  });

  it("removes the previous method's recipe from a new entry", () => {
    const result = renderBrewForm({});
    act(() => result.current.selectRecipe(RECIPE));

    act(() => result.current.selectMethod('espresso'));

    expect(result.current.form.getValues()).toMatchObject({
      recipeId: null,
      recipeTitle: null,
    });
  });
});

describe('a future date from a link', () => {
  const FUTURE_DATE = '2099-01-01';

  it('starts a new entry no later than now', () => {
    const result = renderBrewForm({ localDate: FUTURE_DATE });

    expect(result.current.form.getValues('brewedAt')).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  it('selects today in the calendar', () => {
    const { result } = renderHook(() => useBrewCalendar([], FUTURE_DATE));

    expect(result.current.selectedDate).toBe(getPastLocalDate(0));
  });
});
