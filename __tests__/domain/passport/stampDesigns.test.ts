import cityData from '../../../domain/map/cities.generated.json';
import { getLevelRank } from '../../../domain/passport/levelRanks';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import { STAMP_LANDMARKS } from '../../../domain/passport/types';

it('assigns each landmark to exactly one bundled city', () => {
  const citySlugs = cityData.rows.map(row => row.split('|')[0]);

  const landmarks = citySlugs.flatMap(
    slug => getDefaultStampDesign(slug, slug).landmark ?? [],
  );

  expect(landmarks.sort()).toEqual([...STAMP_LANDMARKS].sort());
});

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
