import { pickByHash } from '../shared/hashText';
import {
  STAMP_EMBLEMS,
  STAMP_FRAMES,
  STAMP_INKS,
  STAMP_ORNAMENTS,
  type CityStampDesign,
  type StampFrame,
  type StampInk,
  type StampLandmark,
  type StampMark,
  type StampOrnament,
} from './types';

type DesignRow = [
  label: string,
  StampLandmark,
  StampFrame,
  StampInk,
  StampOrnament,
];

const DESIGN_ROW_BY_CITY_SLUG: Partial<Record<string, DesignRow>> = {
  'amsterdam-nl': ['Amsterdam', 'canalHouses', 'postage', 'rust', 'blossom'],
  'barcelona-es': ['Barcelona', 'sagradaFamilia', 'sunburst', 'rust', 'star'],
  'berlin-de': ['Berlin', 'brandenburgGate', 'square', 'cobalt', 'diamond'],
  'bratislava-sk': ['Bratislava', 'bratislavaCastle', 'ticket', 'teal', 'leaf'],
  'budapest-hu': ['Budapest', 'hungarianParliament', 'ticket', 'plum', 'drop'],
  'copenhagen-dk': ['København', 'nyhavn', 'square', 'cherry', 'drop'],
  'krakow-pl': ['Kraków', 'saintMarysBasilica', 'octagon', 'rose', 'star'],
  'kyiv-ua': ['Київ', 'saintSophia', 'scalloped', 'cobalt', 'leaf'],
  'kyoto-jp': ['京都', 'torii', 'postage', 'cherry', 'blossom'],
  'lisbon-pt': ['Lisboa', 'lisbonTram', 'octagon', 'ochre', 'diamond'],
  'london-gb': ['London', 'towerBridge', 'postage', 'indigo', 'drop'],
  'oslo-no': ['Oslo', 'vikingShip', 'circle', 'teal', 'star'],
  'paris-fr': ['Paris', 'eiffelTower', 'arch', 'rose', 'blossom'],
  'porto-pt': ['Porto', 'domLuisBridge', 'sunburst', 'cobalt', 'drop'],
  'prague-cz': ['Praha', 'charlesBridge', 'scalloped', 'cherry', 'star'],
  'rome-it': ['Roma', 'colosseum', 'circle', 'espresso', 'bean'],
  'stockholm-se': ['Stockholm', 'stockholmCityHall', 'arch', 'indigo', 'bean'],
  'tokyo-jp': ['Tokyo', 'mountFuji', 'circle', 'plum', 'blossom'],
  'vienna-at': ['Wien', 'giantWheel', 'ticket', 'espresso', 'bean'],
  'warsaw-pl': ['Warszawa', 'palaceOfCulture', 'arch', 'forest', 'leaf'],
};

/** Returns the design of a city that has no curated stamp. It depends only on the arguments. */
export function getDefaultStampDesign(
  citySlug: string,
  cityName: string,
): CityStampDesign {
  const row = DESIGN_ROW_BY_CITY_SLUG[citySlug];
  if (row) {
    const [label, landmark, frame, ink, ornament] = row;
    return { label, landmark, frame, ink, ornament };
  }
  return {
    label: cityName,
    landmark: null,
    frame: pickByHash(STAMP_FRAMES, `${citySlug}:frame`),
    ink: pickByHash(STAMP_INKS, `${citySlug}:ink`),
    ornament: pickByHash(STAMP_ORNAMENTS, `${citySlug}:ornament`),
  };
}

/** Returns the mark of a venue whose owner has not picked one. */
export function getDefaultStampMark(venueId: string): StampMark {
  return {
    ink: pickByHash(STAMP_INKS, `${venueId}:ink`),
    emblem: pickByHash(STAMP_EMBLEMS, `${venueId}:emblem`),
  };
}
