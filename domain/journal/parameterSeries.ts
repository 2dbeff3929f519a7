import { memoize } from 'es-toolkit';
import { computeBrewRatio } from '../brewing/brewRatio';
import { normalizeGrinderName } from '../brewing/grinders';
import { groupByKey } from '../shared/groupByKey';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { parseGrindSetting } from './grindSetting';
import type {
  NumericParameter,
  ParameterLevel,
  ParameterSeries,
} from './insightTypes';
import type { BrewEntry } from './types';

/** Units are compared by their first letters, so that `click` and `clicks` are one unit. */
const UNIT_STEM_LENGTH = 3;

export const VALUE_GETTERS: Record<
  NumericParameter,
  (entry: BrewEntry) => number | null
> = {
  ratio: computeBrewRatio,
  time: entry => entry.timeS,
  temperature: entry => entry.waterTemperatureC,
};

// Thousands of entries repeat a few dozen grinder names and settings, so each is read once.
const normalizeGrinder = memoize(normalizeGrinderName);
const analyzeSetting = memoize((setting: string) => {
  const numericSetting = parseGrindSetting(setting);
  return {
    text: normalizeSearchText(setting),
    numberText: numericSetting?.numberText.replace(',', '.'),
    position: numericSetting?.position ?? null,
    unitStem: normalizeSearchText(numericSetting?.unit ?? '').slice(
      0,
      UNIT_STEM_LENGTH,
    ),
  };
});

function getRating(entry: BrewEntry): number {
  return entry.rating;
}

function buildNumericSeries(
  entries: readonly BrewEntry[],
  parameter: NumericParameter,
): ParameterSeries {
  const levels: (ParameterLevel & { position: number })[] = [];
  groupByKey(entries, VALUE_GETTERS[parameter]).forEach((group, value) => {
    if (typeof value === 'number') {
      levels.push({ value, position: value, ratings: group.map(getRating) });
    }
  });
  return {
    parameter,
    grinder: null,
    levels: levels.sort((first, second) => first.position - second.position),
  };
}

function compareGrindLevels(
  first: ParameterLevel,
  second: ParameterLevel,
): number {
  if (first.position === second.position) {
    return first.value < second.value ? -1 : 1;
  }
  return (first.position ?? Infinity) - (second.position ?? Infinity);
}

function buildGrindLevels(entries: readonly BrewEntry[]): ParameterLevel[] {
  const unitStems = new Set(
    entries.map(entry => analyzeSetting(entry.grindSetting).unitStem),
  );
  unitStems.delete('');
  // Numbers in different units, such as `24 clicks` and `2 turns`, are compared as text.
  const isOneScale = unitStems.size <= 1;
  const groups = groupByKey(entries, entry => {
    const { numberText, text } = analyzeSetting(entry.grindSetting);
    return isOneScale ? (numberText ?? text) : text;
  });
  groups.delete('');
  return [...groups.values()]
    .map(group => ({
      value: group[0].grindSetting,
      position: isOneScale
        ? analyzeSetting(group[0].grindSetting).position
        : null,
      ratings: group.map(getRating),
    }))
    .sort(compareGrindLevels);
}

/** Returns one series each for ratio, temperature and time, and one grind series per grinder. */
export function buildParameterSeries(
  entries: readonly BrewEntry[],
): ParameterSeries[] {
  const entriesByGrinder = groupByKey(entries, entry =>
    normalizeGrinder(entry.grinder),
  );
  const grindSeries = [...entriesByGrinder.values()].map(
    (group): ParameterSeries => ({
      parameter: 'grind',
      grinder: group[0].grinder,
      levels: buildGrindLevels(group),
    }),
  );
  return [
    buildNumericSeries(entries, 'ratio'),
    ...grindSeries,
    buildNumericSeries(entries, 'temperature'),
    buildNumericSeries(entries, 'time'),
  ];
}
