import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../shared/localDate';
import { getBrewSetup } from './brewSetup';
import type { BrewDraft, BrewEntry, BrewTime } from './types';

export function getDeviceLocalDate(time: number | Date): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

/** Reads the wall clock of the instant `brewedAt` in the device's time zone. */
function buildBrewTime(brewedAt: number): BrewTime {
  return {
    brewedAt,
    localDate: getDeviceLocalDate(brewedAt),
    localTime: format(brewedAt, 'HH:mm'),
  };
}

/** Returns the instant at which the device's clock shows the entry's wall clock; it differs from `brewedAt` after travel. */
export function getWallClockTime({
  localDate,
  localTime,
}: Omit<BrewTime, 'brewedAt'>): number {
  return parseISO(`${localDate}T${localTime}`).getTime();
}

export function buildBrewEntry(
  draft: BrewDraft,
  identity: Pick<BrewEntry, 'id' | 'userId' | 'createdAt'>,
): BrewEntry {
  const { id, userId, createdAt } = identity;
  const { rating, notes, brewedAt } = draft;
  return {
    id,
    userId,
    createdAt,
    ...getBrewSetup(draft),
    rating,
    notes,
    ...buildBrewTime(brewedAt),
  };
}

/** Returns the draft that edits `entry`. Its `brewedAt` shows the entry's own date and time. */
export function buildEditDraft(entry: BrewEntry): BrewDraft {
  return {
    ...getBrewSetup(entry),
    rating: entry.rating,
    notes: entry.notes,
    brewedAt: getWallClockTime(entry),
  };
}

/** An edit that leaves the date and time as shown keeps the stored ones, in any time zone. */
export function applyEditDraft(entry: BrewEntry, draft: BrewDraft): BrewEntry {
  const editedEntry = buildBrewEntry(draft, entry);
  const { brewedAt, localDate, localTime } =
    draft.brewedAt === getWallClockTime(entry) ? entry : editedEntry;
  return { ...editedEntry, brewedAt, localDate, localTime };
}
