import { generateSkyline } from '../../../src/components/artwork/stamps/generateSkyline';
import { layOutStampLabel } from '../../../src/components/artwork/stamps/layOutStampLabel';

it('generates different skylines for two cities of one name', () => {
  expect(generateSkyline('cambridge-gb')).not.toEqual(
    generateSkyline('cambridge-us'),
  );
});

it('letters a short label in a straight line on a flat frame', () => {
  expect(layOutStampLabel('Łódź', false)).toMatchObject({
    text: 'ŁÓDŹ',
    isCurved: false,
    fontSize: 11,
  });
});

it('moves a long label to the arc and reduces its font size', () => {
  const layout = layOutStampLabel('Las Palmas de Gran Canaria', false);

  expect(layout.isCurved).toBe(true);
  expect(layout.fontSize).toBeLessThan(7);
});

it('reserves more width for Japanese characters than for Latin ones', () => {
  expect(layOutStampLabel('つくばみらい市', false).fontSize).toBeLessThan(
    layOutStampLabel('Tsukuba', false).fontSize,
  );
});
