import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

function matchesAnyFilter(name: string, nameFilters: string[]): boolean {
  return (
    nameFilters.length === 0 ||
    nameFilters.some(nameFilter => name.includes(nameFilter))
  );
}

/** A file that fails to load is skipped with a warning unless `nameFilters` selects its name. */
export function loadScenarios(nameFilters: string[]): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap(fileName => {
    try {
      const { scenarios }: { scenarios: Scenario[] } = require(
        path.join(SCENARIO_DIRECTORY, fileName),
      );
      return scenarios.filter(({ name }) =>
        matchesAnyFilter(name, nameFilters),
      );
    } catch (error) {
      if (matchesAnyFilter(fileName, nameFilters)) {
        throw error;
      }
      console.warn(`Skipped ${fileName}: ${String(error).split('\n')[0]}`);
      return [];
    }
  });
}
