import { getFamilyNotes } from '../../../domain/beans/flavorNotes';
import { personalBeanSchema } from '../../../domain/beans/schemas';

describe('personalBeanSchema', () => {
  it('requires only the name', () => {
    const input = personalBeanSchema.validateSync({
      name: ' Market bag ',
      roasterName: ' ',
      notes: [],
    });

    expect(input).toEqual({
      name: 'Market bag',
      roasterName: null,
      origin: null,
      process: null,
      roast: null,
      notes: [],
    });
  });

  it('rejects a blank name', () => {
    expect(personalBeanSchema.isValidSync({ name: ' ', notes: [] })).toBe(
      false,
    );
  });

  it('rejects 9 notes', () => {
    const notes = getFamilyNotes('berry').slice(0, 9);

    expect(personalBeanSchema.isValidSync({ name: 'Market bag', notes })).toBe(
      false,
    );
  });
});
