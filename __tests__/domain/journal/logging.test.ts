import {
  buildInitialSetup,
  getBrewSetup,
} from '../../../domain/journal/brewSetup';
import {
  applyEditDraft,
  buildEditDraft,
} from '../../../domain/journal/buildBrewEntry';
import { createBrewFormSchema } from '../../../domain/journal/schemas';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';

function validateDraft(overrides: object) {
  return createBrewFormSchema(Date.now()).validate({
    ...buildEditDraft(buildSampleEntry()),
    ...overrides,
  });
}

describe('createBrewFormSchema', () => {
  it.each([
    ['doseG', '18,5', 18.5],
    ['doseG', ' 18.5 g', 18.5],
    ['timeS', '2:30', 150],
    ['timeS', '150', 150],
    ['waterTemperatureC', '', null],
  ])('reads %s typed as "%s"', async (field, text, expectedValue) => {
    await expect(validateDraft({ [field]: text })).resolves.toMatchObject({
      [field]: expectedValue,
    });
  });

  it.each(['1.5.3', 'C4', '1.20', '24 clicks'])(
    'keeps the grind setting %s as typed',
    async grindSetting => {
      await expect(validateDraft({ grindSetting })).resolves.toMatchObject({
        grindSetting,
      });
    },
  );

  it.each([
    ['doseG', '', 'required'],
    ['doseG', '0', 'tooSmall'],
    ['waterTemperatureC', '205', 'tooLarge'],
    ['rating', 0, 'journal:validation.ratingRequired'],
    ['brewedAt', Date.parse('2999-01-01'), 'journal:validation.futureDate'],
  ])('rejects %s with the value "%s"', async (field, value, code) => {
    await expect(validateDraft({ [field]: value })).rejects.toMatchObject({
      path: field,
      errors: [{ code }],
    });
  });
});

describe('buildInitialSetup', () => {
  const espresso = buildSampleEntry({
    beanId: 'bean-2',
    method: 'espresso',
    doseG: 19,
    yieldG: 40,
  });
  const pourOver = buildSampleEntry({ grindSetting: '21' });
  const entries = [
    espresso,
    pourOver,
    buildSampleEntry({ grindSetting: '25' }),
  ];

  it('starts from the last brew with that bean and method', () => {
    expect(
      buildInitialSetup(entries, { beanId: 'bean-1', method: 'v60' }, null),
    ).toEqual(getBrewSetup(pourOver));
  });

  it('starts from the last brew when nothing is prefilled', () => {
    expect(buildInitialSetup(entries, {}, null)).toEqual(
      getBrewSetup(espresso),
    );
  });

  it('starts a new bean from the last brew with that method', () => {
    expect(
      buildInitialSetup(entries, { beanId: 'bean-3', method: 'v60' }, null),
    ).toMatchObject({
      beanId: 'bean-3',
      beanName: null,
      grindSetting: '21',
    });
  });

  it('prefers prefilled values', () => {
    expect(
      buildInitialSetup(entries, { method: 'espresso', doseG: 20 }, null),
    ).toMatchObject({ doseG: 20, yieldG: 40 });
  });

  it("starts the first entry from the user's gear", () => {
    expect(
      buildInitialSetup(
        [],
        {},
        { gear: ['frenchPress'], grinder: 'Wilfa Svart' },
      ),
    ).toMatchObject({
      method: 'frenchPress',
      grinder: 'Wilfa Svart',
    });
  });
});

describe('applyEditDraft', () => {
  const entryFromAuckland = buildSampleEntry({
    brewedAt: Date.parse('2026-03-09T18:30:42Z'),
    localDate: '2026-03-10',
    localTime: '07:30',
  });

  it('changes only the notes of an entry from another time zone', () => {
    const draft = { ...buildEditDraft(entryFromAuckland), notes: 'Juicy' };

    expect(applyEditDraft(entryFromAuckland, draft)).toEqual({
      ...entryFromAuckland,
      notes: 'Juicy',
    });
  });

  it('moves the local date of a backdated entry, and keeps createdAt', () => {
    const brewedAt = new Date(2026, 1, 27, 23, 45).getTime();

    const entry = applyEditDraft(entryFromAuckland, {
      ...buildEditDraft(entryFromAuckland),
      brewedAt,
    });

    expect(entry).toEqual({
      ...entryFromAuckland,
      brewedAt,
      localDate: '2026-02-27',
      localTime: '23:45',
    });
  });
});
