import { getLevelRank } from '../../../domain/passport/levelRanks';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';

it('letters a landmark stamp with the local name of its city', () => {
  expect(getDefaultStampDesign('prague-cz', 'Prague')).toMatchObject({
    label: 'Praha',
    landmark: 'charlesBridge',
  });
});

it('gives no landmark to a city that only shares a name', () => {
  expect(getDefaultStampDesign('london-ca', 'London').landmark).toBeNull();
});

it.each([
  [1, 'newcomer'],
  [4, 'cupper'],
  [10, 'champion'],
  [11, 'legend'],
  [80, 'legend'],
])('gives level %d the rank %s', (level, expected) => {
  expect(getLevelRank(level)).toBe(expected);
});
