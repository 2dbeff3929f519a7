import type { BrewMethod } from '../brewing/brewMethods';
import type { LocalDate } from '../shared/localDate';

/** Everything needed to make a cup again. */
export interface BrewSetup {
  beanId: string | null;
  /** Copied from the bean, so that the entry stays readable after the bean is removed. */
  beanName: string | null;
  recipeId: string | null;
  /** Copied from the recipe, like `beanName`. */
  recipeTitle: string | null;
  method: BrewMethod;
  grinder: string | null;
  /** As typed: `1.20` and `1.2` are different settings on some grinders. */
  grindSetting: string;
  doseG: number;
  /** The beverage weight for espresso, the water weight for other methods. */
  yieldG: number;
  timeS: number | null;
  waterTemperatureC: number | null;
}

/** An instant, and the wall clock of the device at that instant. */
export interface BrewTime {
  brewedAt: number;
  localDate: LocalDate;
  /** `HH:mm`. */
  localTime: string;
}

export interface BrewEntry extends BrewSetup, BrewTime {
  id: string;
  userId: string;
  /** An integer from 1 to 5. It rates the cup, not the bean. */
  rating: number;
  notes: string;
  /** When the entry was logged, by the device clock. It selects the day for the Miles cap. */
  createdAt: number;
}

/** The initial values of a new entry. Missing fields come from the last brew of that bean and method. */
export type BrewPrefill = Partial<BrewSetup>;

/** The input of a save. */
export interface BrewDraft extends BrewSetup {
  rating: number;
  notes: string;
  brewedAt: number;
}

/** The server's set of dates with at least one brew. The document id is the user id. */
export interface BrewDates {
  id: string;
  userId: string;
  localDates: LocalDate[];
}
