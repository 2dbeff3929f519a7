import { defineTrigger } from '../shared/defineTrigger';
import { applyBrewEntryChange } from './applyBrewEntryChange';

export const onBrewEntryWritten = defineTrigger(
  'brewEntries',
  applyBrewEntryChange,
);
