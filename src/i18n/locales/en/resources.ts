import app from './app.json';
import auth from './auth.json';
import brewing from './brewing.json';
import common from './common.json';
import countries from './countries.json';
import flavors from './flavors.json';
import formats from './formats.json';
import settings from './settings.json';
import starterRecipes from './starterRecipes.json';
import validation from './validation.json';

export const resources = {
  app,
  auth,
  brewing,
  common,
  countries,
  flavors,
  formats,
  settings,
  starterRecipes,
  validation,
};
