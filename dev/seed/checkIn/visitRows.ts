import { groupBy, mapValues } from 'es-toolkit';
import { createSeededRandom } from '../../../scripts/bench/seededRandom';
import { COMMUNITY_MEMBERS } from '../communityMembers';
import { SEED_VENUES } from '../venues/seedVenueList';
import type { VisitRow } from './buildSeedVisits';

/** Five cities. Vienna is left out, so a check-in there creates a stamp. */
export const REGULAR_DRINKER_VISIT_ROWS: VisitRow[] = [
  ['lantern-room', 290, 5],
  ['paper-crane', 281],
  ['north-slope', 270, 5],
  ['kumo-roastery', 251.2, 5],
  ['kissa-tsuki', 250.2, 5],
  ['komorebi-coffee', 248.2],
  ['lantern-room', 220],
  ['little-owl', 198, 4],
  ['vltava-roastworks', 170],
  ['sete-colinas', 141, 5],
  ['azulejo', 140],
  ['miradouro-coffee', 138, 4],
  ['lantern-room', 120],
  ['wisla-roasters', 99, 5],
  ['syrenka', 98],
  ['przelew', 97, 3],
  ['paper-crane', 80],
  ['kiez-roesterei', 56, 5],
  ['hinterhof', 55.8],
  ['funkturm-coffee', 55, 4],
  ['spree-filter-bar', 54],
  ['second-crack', 41],
  ['lantern-room', 33, 5],
  ['north-slope', 26],
  ['bloom-karlin', 19, 4],
  ['lantern-room', 15],
  ['paper-crane', 11, 5],
  ['slow-tram', 8],
  ['lantern-room', 5, 5],
  ['lantern-room', 4.75],
  ['little-owl', 3],
  ['north-slope', 2, 4],
];

const UNRATED_VENUE_IDS = ['depot-seven', 'stiegenhaus'];
const SCORE_POOLS = [
  [5, 5, 4, 5, 5],
  [5, 4, 5],
  [5, 4, 5, 3, 5, 4],
] as const;

/** Returns rated visits for almost every vetted venue, by the id of their author. */
export function buildCommunityVisitRows(): Record<string, VisitRow[]> {
  const memberIds = Object.keys(COMMUNITY_MEMBERS);
  const venues = SEED_VENUES.filter(
    venue => venue.status === 'vetted' && !UNRATED_VENUE_IDS.includes(venue.id),
  );
  const entries = venues.flatMap((venue, venueIndex) => {
    const random = createSeededRandom(venue.id);
    const isFlagship = venue.id === 'lantern-room';
    const scores: readonly number[] = isFlagship
      ? SCORE_POOLS[0]
      : random.drawItem(SCORE_POOLS);
    const firstAgeDays = random.drawInteger(1, 4);
    return Array.from(
      { length: isFlagship ? 24 : random.drawInteger(3, 7) },
      (_, index) => {
        const row: VisitRow = [
          venue.id,
          firstAgeDays + index * 5,
          scores[index % scores.length],
        ];
        return {
          memberId: String(memberIds[(venueIndex + index) % memberIds.length]),
          row,
        };
      },
    );
  });
  return mapValues(
    groupBy(entries, entry => entry.memberId),
    group => group.map(entry => entry.row),
  );
}
