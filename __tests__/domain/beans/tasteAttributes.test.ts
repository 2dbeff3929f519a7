import { estimateTasteAttributes } from '../../../domain/beans/estimateTasteAttributes';
import { toScorableBean } from '../../../domain/beans/toScorableBean';
import type { PersonalBean } from '../../../domain/beans/types';
import { buildPersonalBean } from '../../support/beanBuilders';

describe('estimateTasteAttributes', () => {
  it('proposes high acidity and little body for a light, washed citrus coffee', () => {
    const attributes = estimateTasteAttributes({
      notes: ['lemon', 'bergamot', 'jasmine'],
      process: 'washed',
      roast: 'light',
    });

    expect(attributes).toMatchObject({ acidity: 5, body: 1 });
  });

  it('proposes low acidity and a heavy body for a dark, smoky coffee', () => {
    const attributes = estimateTasteAttributes({
      notes: ['smoky', 'darkChocolate'],
      process: 'natural',
      roast: 'dark',
    });

    expect(attributes).toMatchObject({ acidity: 1, body: 5 });
  });

  it('proposes more sweetness for a honey process than for a washed one', () => {
    const honey = estimateTasteAttributes({
      notes: ['almond'],
      process: 'honey',
      roast: 'medium',
    });
    const washed = estimateTasteAttributes({
      notes: ['almond'],
      process: 'washed',
      roast: 'medium',
    });

    expect(honey.sweetness).toBeGreaterThan(washed.sweetness);
  });

  it('proposes the middle of each axis without any evidence', () => {
    const attributes = estimateTasteAttributes({
      notes: [],
      process: 'other',
      roast: 'medium',
    });

    expect(attributes).toEqual({ acidity: 3, body: 3, sweetness: 3 });
  });
});

describe('toScorableBean', () => {
  const completeFields: Partial<PersonalBean> = {
    notes: ['lemon'],
    process: 'washed',
    roast: 'light',
  };

  it('estimates the axes of a personal bean with notes, process and roast', () => {
    const bean = buildPersonalBean(completeFields);

    expect(toScorableBean(bean)).toMatchObject({ id: bean.id, acidity: 5 });
  });

  it.each([{ notes: [] }, { process: null }, { roast: null }])(
    'returns null for a personal bean with %j',
    missingField => {
      const bean = buildPersonalBean({ ...completeFields, ...missingField });

      expect(toScorableBean(bean)).toBeNull();
    },
  );
});
