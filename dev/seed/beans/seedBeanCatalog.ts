import type { Bean } from '../../../domain/beans/types';
import { FUNKTURM_BEANS } from './funkturmBeans';
import { KIEZ_BEANS } from './kiezBeans';
import { KUMO_BEANS } from './kumoBeans';
import { NORTH_SLOPE_BEANS } from './northSlopeBeans';
import { RINGSTRASSE_BEANS } from './ringstrasseBeans';
import { SETE_COLINAS_BEANS } from './seteColinasBeans';
import { VLTAVA_BEANS } from './vltavaBeans';
import { WISLA_BEANS } from './wislaBeans';

/** Ten beans for each of the eight fictional roasters. */
export const SEED_BEANS: Bean[] = [
  ...NORTH_SLOPE_BEANS,
  ...VLTAVA_BEANS,
  ...KIEZ_BEANS,
  ...FUNKTURM_BEANS,
  ...WISLA_BEANS,
  ...SETE_COLINAS_BEANS,
  ...KUMO_BEANS,
  ...RINGSTRASSE_BEANS,
];
