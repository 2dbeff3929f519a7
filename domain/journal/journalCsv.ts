import Papa from 'papaparse';
import type { BrewMethod } from '../brewing/brewMethods';
import { computeBrewRatio } from '../brewing/brewRatio';
import { BREW_FIELDS } from './entryChanges';
import type { BrewEntry } from './types';

/** Excel reads a file without a byte order mark in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Also matches after leading whitespace, full-width signs and multi-line cells, which papaparse's default does not. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const CSV_COLUMNS = [
  'localDate',
  'localTime',
  'beanName',
  ...BREW_FIELDS,
  'rating',
  'notes',
] as const;

interface CsvLabels {
  getColumnLabel(column: (typeof CSV_COLUMNS)[number]): string;
  getMethodLabel(method: BrewMethod): string;
}

/** A cell that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function buildJournalCsv(
  entries: readonly BrewEntry[],
  labels: CsvLabels,
): string {
  const rows = entries.map(entry => {
    const cells = {
      ...entry,
      method: labels.getMethodLabel(entry.method),
      ratio: computeBrewRatio(entry),
    };
    return CSV_COLUMNS.map(column => cells[column]);
  });
  const header = CSV_COLUMNS.map(column => labels.getColumnLabel(column));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX })
  );
}
