import {
  EMPTY_BEAN_FILTERS,
  filterBeans,
  searchBeans,
} from '../../../domain/beans/filterBeans';
import type { Bean } from '../../../domain/beans/types';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { buildBean } from '../../support/beanBuilders';

describe('filterBeans', () => {
  it('accepts any selected value of one filter', () => {
    const kenyanBean = buildBean({ origin: 'KE' });
    const peruvianBean = buildBean({ origin: 'PE' });
    const beans = [kenyanBean, buildBean({ origin: 'BR' }), peruvianBean];

    const result = filterBeans(beans, {
      ...EMPTY_BEAN_FILTERS,
      origins: ['KE', 'PE'],
    });

    expect(result).toEqual([kenyanBean, peruvianBean]);
  });

  it('requires every filter to pass', () => {
    const expected = buildBean({
      process: 'honey',
      roast: 'dark',
      notes: ['fig', 'smoky'],
    });
    const beans: Bean[] = [
      { ...expected, process: 'washed' },
      { ...expected, roast: 'light' },
      { ...expected, notes: ['fig'] },
      expected,
    ];

    const result = filterBeans(beans, {
      origins: [],
      processes: ['honey'],
      roasts: ['dark'],
      notes: ['smoky'],
    });

    expect(result).toEqual([expected]);
  });
});

describe('searchBeans', () => {
  const getSearchText = (bean: Bean) => normalizeSearchText(bean.name);

  it('matches words in any order, case and accent', () => {
    const expected = buildBean({ name: 'Tarrazú Lot 7' });
    const beans = [buildBean({ name: 'Huila Lot 2' }), expected];

    expect(searchBeans(beans, ' LOT  tarrazu', getSearchText)).toEqual([
      expected,
    ]);
  });

  it('returns every bean for a blank query', () => {
    const beans = [buildBean(), buildBean()];

    expect(searchBeans(beans, '  ', getSearchText)).toEqual(beans);
  });
});
