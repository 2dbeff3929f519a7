import type { BrewEntry } from './types';

export type NumericParameter = 'ratio' | 'time' | 'temperature';
export type BrewParameter = NumericParameter | 'grind';

/** The brews that share one value of a parameter. */
export interface ParameterLevel {
  /** The typed setting for grind, a number for the other parameters. */
  value: number | string;
  /** The coordinate on a numeric axis; null for a text grind setting. */
  position: number | null;
  ratings: number[];
}

export interface ParameterSeries {
  parameter: BrewParameter;
  /** The grinder whose settings a grind series holds. */
  grinder: string | null;
  /** Numeric levels in ascending order, then text levels. */
  levels: ParameterLevel[];
}

export interface RatingSummary {
  brewCount: number;
  averageRating: number;
}

export interface Finding extends ParameterSeries {
  confidence: 'high' | 'low';
  /** The adjacent elements of `levels` that scored best. */
  bestLevels: ParameterLevel[];
  best: RatingSummary;
  rest: RatingSummary;
  tStatistic: number;
}

/** A change of one parameter, relative to the best cup. */
export interface Experiment {
  parameter: BrewParameter;
  /** Null for grind means one step finer: only the user knows the grinder's scale. */
  value: number | string | null;
  reason: 'scoredBetter' | 'notVaried' | 'leastVaried';
}

export interface BrewInsights {
  bestEntry: BrewEntry | null;
  /** The strongest first. */
  findings: Finding[];
  nextExperiment: Experiment | null;
  /** The number of further brews before a finding can have `high` confidence. */
  missingBrewCount: number;
}
