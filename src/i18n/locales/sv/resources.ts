import app from './app.json';
import auth from './auth.json';
import beans from './beans.json';
import brewing from './brewing.json';
import business from './business.json';
import checkIn from './checkIn.json';
import common from './common.json';
import countries from './countries.json';
import curation from './curation.json';
import dateTime from './dateTime.json';
import dialIn from './dialIn.json';
import events from './events.json';
import flavors from './flavors.json';
import formats from './formats.json';
import friends from './friends.json';
import glossary from './glossary.json';
import journal from './journal.json';
import map from './map.json';
import matching from './matching.json';
import notifications from './notifications.json';
import passport from './passport.json';
import recipes from './recipes.json';
import settings from './settings.json';
import starterRecipes from './starterRecipes.json';
import threads from './threads.json';
import validation from './validation.json';
import venues from './venues.json';

export const resources = {
  app,
  auth,
  beans,
  brewing,
  business,
  checkIn,
  common,
  countries,
  curation,
  dateTime,
  dialIn,
  events,
  flavors,
  formats,
  friends,
  glossary,
  journal,
  map,
  matching,
  notifications,
  passport,
  recipes,
  settings,
  starterRecipes,
  threads,
  validation,
  venues,
};
