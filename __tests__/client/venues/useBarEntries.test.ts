import { renderHook } from '@testing-library/react-native';
import { useBeanCatalog } from '../../../src/hooks/beans/useBeanCatalog';
import { useBarEntries } from '../../../src/hooks/venues/useBarEntries';
import { useBarItems } from '../../../src/hooks/venues/useBarItems';
import { buildBean } from '../../support/beanBuilders';

jest.mock('../../../src/hooks/beans/useBeanCatalog', () => ({
  useBeanCatalog: jest.fn(),
}));
jest.mock('../../../src/hooks/venues/useBarItems', () => ({
  useBarItems: jest.fn(),
}));

const bean = buildBean();

function renderBarEntries(barItems: { data?: []; errorReason?: string }) {
  jest.mocked(useBarItems).mockReturnValue(barItems);
  jest.mocked(useBeanCatalog).mockReturnValue({
    beansById: new Map([[bean.id, bean]]),
    resource: { data: [bean], refresh: jest.fn() },
  });
  const barSummary = [{ beanId: bean.id, method: 'v60', sinceAt: 0 } as const];
  return renderHook(() => useBarEntries('venue', barSummary)).result;
}

it("returns the venue's bar summary when its bar items cannot be read", () => {
  const result = renderBarEntries({ errorReason: 'offline' });

  expect(result.current.data).toMatchObject([
    { bean, barItem: { method: 'v60' } },
  ]);
});

it('prefers stored bar items to the bar summary', () => {
  const result = renderBarEntries({ data: [], errorReason: 'offline' });

  expect(result.current.data).toEqual([]);
});
