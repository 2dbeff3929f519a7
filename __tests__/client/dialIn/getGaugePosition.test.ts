import { getGaugePosition } from '../../../src/components/dialIn/getGaugePosition';

it.each([
  [25, 0.5],
  [20, 0.35],
  [30, 0.65],
  [1, 0.05],
  [600, 0.95],
])('positions %d at %d for a target of 20 to 30', (value, expectedPosition) => {
  expect(getGaugePosition(value, { min: 20, max: 30 })).toBeCloseTo(
    expectedPosition,
  );
});
