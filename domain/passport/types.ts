export const STAMP_INKS = [
  'cherry',
  'cobalt',
  'forest',
  'ochre',
  'plum',
  'teal',
  'rust',
  'indigo',
  'rose',
  'espresso',
] as const;
export type StampInk = (typeof STAMP_INKS)[number];

export const STAMP_FRAMES = [
  'scalloped',
  'circle',
  'sunburst',
  'square',
  'octagon',
  'arch',
  'postage',
  'ticket',
] as const;
export type StampFrame = (typeof STAMP_FRAMES)[number];

export const STAMP_ORNAMENTS = [
  'star',
  'bean',
  'diamond',
  'leaf',
  'drop',
  'blossom',
] as const;
export type StampOrnament = (typeof STAMP_ORNAMENTS)[number];

export const STAMP_LANDMARKS = [
  'charlesBridge',
  'brandenburgGate',
  'palaceOfCulture',
  'lisbonTram',
  'mountFuji',
  'giantWheel',
  'eiffelTower',
  'towerBridge',
  'colosseum',
  'canalHouses',
  'hungarianParliament',
  'sagradaFamilia',
  'stockholmCityHall',
  'vikingShip',
  'nyhavn',
  'bratislavaCastle',
  'saintSophia',
  'saintMarysBasilica',
  'torii',
  'domLuisBridge',
] as const;
export type StampLandmark = (typeof STAMP_LANDMARKS)[number];

export const STAMP_EMBLEMS = [
  'cup',
  'bean',
  'flame',
  'leaf',
  'lamp',
  'sun',
  'moon',
  'star',
  'heart',
  'mountain',
  'bicycle',
  'cat',
] as const;
export type StampEmblem = (typeof STAMP_EMBLEMS)[number];

export interface CityStampDesign {
  /** The name lettered on the stamp, usually in the local language. */
  label: string;
  frame: StampFrame;
  ink: StampInk;
  ornament: StampOrnament;
  /** Null draws the skyline generated from the city's slug. */
  landmark: StampLandmark | null;
}

/** `cityStamps/{citySlug}`: a curator's replacement for the generated stamp. */
export interface CuratedCityStamp {
  id: string;
  design: CityStampDesign | null;
  /** A `MediaStore` URL. It takes precedence over `design`. */
  artworkUrl: string | null;
}

/** `venues/{id}.stampMark`: how a venue is marked on a passport's city page. */
export interface StampMark {
  ink: StampInk;
  emblem: StampEmblem;
}

/** `stamps/{userId}_{citySlug}`. */
export interface Stamp {
  id: string;
  userId: string;
  citySlug: string;
  city: string;
  firstVisitId: string;
  /** The day of the first visit in the venue's time zone, as `YYYY-MM-DD`. */
  localDate: string;
  /** Counted visits in the city. */
  visitCount: number;
  createdAt: number;
}

/** A user's stamp with everything needed to draw it. */
export interface EarnedStamp {
  stamp: Stamp;
  curatedStamp: CuratedCityStamp | null;
}
