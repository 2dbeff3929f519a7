import type { SeedStep } from './seedContext';
import { seedBarItems } from './seedBarItems';
import { seedBeans } from './seedBeans';
import { seedBusiness } from './seedBusiness';
import { seedCuration } from './seedCuration';
import { seedDialIns } from './seedDialIns';
import { seedEvents } from './seedEvents';
import { seedFriends } from './seedFriends';
import { seedJournal } from './seedJournal';
import { seedLogins } from './seedLogins';
import { seedMatching } from './seedMatching';
import { seedPassport } from './seedPassport';
import { seedRecipes } from './seedRecipes';
import { seedThreads } from './seedThreads';
import { seedUsers } from './seedUsers';
import { seedVenues } from './seedVenues';

/** In dependency order: a step may read what an earlier step wrote. */
export const seedSteps: SeedStep[] = [
  seedLogins,
  seedUsers,
  seedVenues,
  seedBeans,
  seedBarItems,
  seedMatching,
  seedBusiness,
  seedCuration,
  seedDialIns,
  seedEvents,
  seedFriends,
  seedJournal,
  seedRecipes,
  seedThreads,
  seedPassport,
];
