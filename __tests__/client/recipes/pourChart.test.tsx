import { render, screen } from '@testing-library/react-native';
import { PourChart } from '../../../src/components/recipes/detail/PourChart';
import { buildRecipe } from '../../support/buildRecipe';
import { EnglishProvider } from '../../support/EnglishProvider';

type StepAmounts = [seconds: number, waterTargetG?: number];

function renderChart(...stepAmounts: StepAmounts[]): void {
  const steps = stepAmounts.map(([seconds, waterTargetG = null]) => ({
    text: 'Instruction',
    seconds,
    waterTargetG,
  }));
  render(<PourChart recipe={buildRecipe({ steps })} />, {
    wrapper: EnglishProvider,
  });
}

/** The chart is hidden from screen readers, and so from the default queries. */
function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern, { includeHiddenElements: true })
    .map(label => label.children.join('').replace(/\s/g, ' '));
}

it('labels each pour with its total weight in whole grams', () => {
  renderChart([45, 60.4], [30, 250], [60]);

  expect(listLabels(/g$/)).toEqual(['60 g', '250 g']);
});

it('draws a bar for each timed step, with its number in the recipe', () => {
  renderChart([0], [45, 50], [30, 250], [60]);

  expect(listLabels(/^\d$/)).toEqual(['2', '3', '4']);
});

it('runs from zero to the total time', () => {
  renderChart([45, 50], [30, 250], [60]);

  expect(listLabels(/:/)).toEqual(['0:00', '2:15']);
});

it.each<[string, StepAmounts[]]>([
  ['one pour', [[30, 250], [60]]],
  [
    'one timed pour',
    [
      [0, 50],
      [30, 250],
    ],
  ],
  ['seven timed steps', [[30, 50], [30, 250], [10], [10], [10], [10], [10]]],
])('renders nothing for a recipe with %s', (_description, stepAmounts) => {
  renderChart(...stepAmounts);

  expect(screen.toJSON()).toBeNull();
});
