import { millisecondsInDay } from 'date-fns/constants';
import { difference, sumBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import { listReachedBadges } from '../../../domain/miles/badges';
import { computeLevel } from '../../../domain/miles/levels';
import {
  DAILY_CAP_BY_KIND,
  POINTS_BY_KIND,
} from '../../../domain/miles/points';
import type {
  BadgeCode,
  MilesEvent,
  MilesKind,
} from '../../../domain/miles/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { getUserLocalDate } from '../shared/getUserLocalDate';

/** Longer than a trigger's retry period plus the 7 days that a brew may wait on the phone. */
const COUNTER_LIFETIME_MS = 30 * millisecondsInDay;

/** `createdAt` is the event's own time; its date in the user's time zone selects the daily cap. */
export type MilesAward = Pick<
  MilesEvent,
  'kind' | 'refId' | 'subjectName' | 'createdAt'
>;

type UserChanges = Partial<
  Pick<User, 'cityCount' | 'streakDays' | 'longestStreakDays' | 'lastBrewDate'>
>;

interface MilesOutcome {
  /** The awards that earned Miles; repeats and capped awards are absent. */
  events: MilesEvent[];
  miles: number;
  level: number;
  newBadgeCodes: BadgeCode[];
}

interface AcceptedAward {
  event: MilesEvent;
  counter?: { path: string; count: number };
}

async function evaluateAward(
  transaction: Transaction,
  user: User,
  award: MilesAward,
): Promise<AcceptedAward | undefined> {
  const id = `${user.id}_${award.kind}_${award.refId}`;
  if (await findDocument(`milesEvents/${id}`, transaction)) {
    return undefined;
  }
  const event = {
    ...award,
    id,
    userId: user.id,
    points: POINTS_BY_KIND[award.kind],
  };
  const dailyCap = DAILY_CAP_BY_KIND[award.kind];
  if (dailyCap === undefined) {
    return { event };
  }
  const path = `milesCounters/${user.id}_${award.kind}_${getUserLocalDate(user, award.createdAt)}`;
  const counter = await findDocument<{ count: number }>(path, transaction);
  const count = (counter?.count ?? 0) + 1;
  return count <= dailyCap ? { event, counter: { path, count } } : undefined;
}

function writeAward(
  transaction: Transaction,
  { event, counter }: AcceptedAward,
): void {
  transaction.create(
    firestore.doc(`milesEvents/${event.id}`),
    encodeDocument(event),
  );
  if (counter) {
    transaction.set(
      firestore.doc(counter.path),
      encodeDocument({
        userId: event.userId,
        count: counter.count,
        expiresAt: Date.now() + COUNTER_LIFETIME_MS,
      }),
    );
  }
}

function countEvents(events: MilesEvent[], kind: MilesKind): number {
  return events.filter(event => event.kind === kind).length;
}

/**
 * Writes the Miles events of `awards` (at most one per kind), the total, level and new badges,
 * together with `userChanges`. It reads and then writes, so call it once per transaction:
 * after the caller's reads, which include `user`, and before the caller's writes.
 */
export async function awardMiles(
  transaction: Transaction,
  user: User,
  awards: MilesAward[],
  userChanges: UserChanges = {},
): Promise<MilesOutcome> {
  const evaluations = await Promise.all(
    awards.map(award => evaluateAward(transaction, user, award)),
  );
  const acceptedAwards = evaluations.filter(award => award !== undefined);
  const events = acceptedAwards.map(award => award.event);
  const miles = user.miles + sumBy(events, event => event.points);
  const totals = {
    ...userChanges,
    miles,
    level: computeLevel(miles),
    visitCount: user.visitCount + countEvents(events, 'visit'),
    recipeCount: user.recipeCount + countEvents(events, 'recipe'),
  };
  const newBadgeCodes = difference(
    listReachedBadges({ ...user, ...totals }),
    user.badgeCodes,
  );

  for (const award of acceptedAwards) {
    writeAward(transaction, award);
  }
  for (const code of newBadgeCodes) {
    transaction.set(
      firestore.doc(`badges/${user.id}_${code}`),
      encodeDocument({ code, userId: user.id, earnedAt: Date.now() }),
    );
  }
  transaction.update(firestore.doc(`users/${user.id}`), {
    ...totals,
    badgeCodes: [...user.badgeCodes, ...newBadgeCodes],
  });
  return { events, miles, level: totals.level, newBadgeCodes };
}
