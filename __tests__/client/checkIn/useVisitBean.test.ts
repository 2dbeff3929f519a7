import { act, renderHook } from '@testing-library/react-native';
import { useVisitBean } from '../../../src/hooks/checkIn/useVisitBean';
import { buildBean } from '../../support/beanBuilders';
import { buildTestVenue } from '../../support/venueBuilders';

jest.mock('../../../src/hooks/beans/useBeanCatalog', () => ({
  useBeanCatalog: () => ({ beansById: new Map() }),
}));
jest.mock('../../../src/hooks/matching/useRateBean', () => ({
  useRateBean: () => jest.fn(),
}));

it("does not pass one bean's score on to the next selected bean", () => {
  const visitScore = 5;
  const { result } = renderHook(() =>
    useVisitBean(buildTestVenue(), visitScore),
  );
  act(() => result.current.toggleBean(buildBean({ id: 'first' })));
  act(() => result.current.setScore(1));

  act(() => result.current.toggleBean(buildBean({ id: 'second' })));

  expect(result.current.score).toBe(visitScore);
});
