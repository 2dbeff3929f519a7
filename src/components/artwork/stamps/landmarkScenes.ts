import type { StampLandmark } from '../../../../domain/passport/types';
import * as bridges from './landmarks/bridges';
import * as churches from './landmarks/churches';
import * as monuments from './landmarks/monuments';
import * as palaces from './landmarks/palaces';
import * as streetsAndShores from './landmarks/streetsAndShores';
import type { StampScene } from './stampScene';

export const LANDMARK_SCENES: Record<StampLandmark, StampScene> = {
  ...bridges,
  ...churches,
  ...monuments,
  ...palaces,
  ...streetsAndShores,
};
