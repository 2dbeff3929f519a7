import { maxBy, mean, minBy, round } from 'es-toolkit';
import { isSameGrinder } from '../brewing/grinders';
import { MAX_DURATION_S } from '../shared/limits';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { parseGrindSetting } from './grindSetting';
import type {
  BrewParameter,
  Experiment,
  Finding,
  ParameterLevel,
  ParameterSeries,
} from './insightTypes';
import { VALUE_GETTERS } from './parameterSeries';
import type { BrewEntry, BrewSetup } from './types';

/** Below this ratio a brew is concentrated, like espresso, and a step of 1 is too large. */
const MIN_FILTER_RATIO = 5;
const CONCENTRATED_RATIO_STEP = 0.2;
const TEMPERATURE_STEP_C = 2;
const MAX_SUGGESTED_TEMPERATURE_C = 96;
const TIME_STEP_FACTOR = 1.15;

/** Returns a value just outside the range that `series` has covered. */
function suggestUntriedValue({
  parameter,
  levels,
}: ParameterSeries): Experiment['value'] {
  const min = Number(levels.at(0)?.position);
  const max = Number(levels.at(-1)?.position);
  switch (parameter) {
    case 'ratio':
      return min < MIN_FILTER_RATIO
        ? round(max + CONCENTRATED_RATIO_STEP, 1)
        : Math.round(min) - 1;
    case 'temperature':
      return max + TEMPERATURE_STEP_C <= MAX_SUGGESTED_TEMPERATURE_C
        ? max + TEMPERATURE_STEP_C
        : Math.max(0, min - TEMPERATURE_STEP_C);
    case 'time':
      return max * TIME_STEP_FACTOR <= MAX_DURATION_S
        ? Math.ceil(max * TIME_STEP_FACTOR)
        : Math.ceil(min / TIME_STEP_FACTOR);
    case 'grind':
      return null;
  }
}

function isEntryAtLevel(
  entry: BrewEntry,
  parameter: BrewParameter,
  level: ParameterLevel,
): boolean {
  if (parameter !== 'grind') {
    return VALUE_GETTERS[parameter](entry) === level.position;
  }
  return level.position === null
    ? normalizeSearchText(entry.grindSetting) ===
        normalizeSearchText(String(level.value))
    : parseGrindSetting(entry.grindSetting)?.position === level.position;
}

/** Returns false for another grinder's settings, and for the temperature of a cold brew. */
function isAdjustable(
  { parameter, grinder }: ParameterSeries,
  entry: BrewEntry,
): boolean {
  return parameter === 'grind'
    ? isSameGrinder(grinder, entry.grinder)
    : parameter !== 'temperature' || entry.method !== 'coldBrew';
}

/** Moves a parameter of the best cup into a range that scored better. */
function suggestBetterRange(
  bestEntry: BrewEntry,
  findings: Finding[],
): Experiment | undefined {
  const finding = findings.find(
    candidate =>
      isAdjustable(candidate, bestEntry) &&
      !candidate.bestLevels.some(level =>
        isEntryAtLevel(bestEntry, candidate.parameter, level),
      ),
  );
  const bestLevel =
    finding && maxBy(finding.bestLevels, level => mean(level.ratings));
  return (
    bestLevel && {
      parameter: finding.parameter,
      value: bestLevel.value,
      reason: 'scoredBetter',
    }
  );
}

/** Varies the recorded parameter with the fewest distinct values, preferring one without a `high` finding. */
function suggestExploration(
  bestEntry: BrewEntry,
  allSeries: ParameterSeries[],
  findings: Finding[],
): Experiment | undefined {
  const recordedSeries = allSeries.filter(
    series => series.levels.length > 0 && isAdjustable(series, bestEntry),
  );
  const undecidedSeries = recordedSeries.filter(
    ({ parameter }) =>
      !findings.some(
        finding =>
          finding.parameter === parameter && finding.confidence === 'high',
      ),
  );
  const series = minBy(
    undecidedSeries.length > 0 ? undecidedSeries : recordedSeries,
    ({ levels }) => levels.length,
  );
  return (
    series && {
      parameter: series.parameter,
      value: suggestUntriedValue(series),
      reason: series.levels.length === 1 ? 'notVaried' : 'leastVaried',
    }
  );
}

export function suggestExperiment(
  bestEntry: BrewEntry,
  allSeries: ParameterSeries[],
  findings: Finding[],
): Experiment | null {
  return (
    suggestBetterRange(bestEntry, findings) ??
    suggestExploration(bestEntry, allSeries, findings) ??
    null
  );
}

/** Returns `setup` with the experiment's one change. A finer grind leaves the setting for the user to type. */
export function applyExperiment(
  setup: BrewSetup,
  { parameter, value }: Experiment,
): BrewSetup {
  switch (parameter) {
    case 'ratio':
      return { ...setup, yieldG: round(setup.doseG * Number(value), 1) };
    case 'grind':
      return { ...setup, grindSetting: String(value ?? '') };
    case 'time':
      return { ...setup, timeS: Number(value) };
    case 'temperature':
      return { ...setup, waterTemperatureC: Number(value) };
  }
}
