export interface StorefrontPalette {
  wall: string;
  /** The joinery of the ground floor. */
  trim: string;
  /** Awnings, lamps and flowers. */
  accent: string;
  sky: string;
}

export const STOREFRONT_PALETTES: StorefrontPalette[] = [
  { wall: '#2F5878', trim: '#1E3A52', accent: '#E29A2E', sky: '#F9E2C8' },
  { wall: '#2F6646', trim: '#1F4630', accent: '#B5372B', sky: '#F8DDB8' },
  { wall: '#B5533A', trim: '#5E2A1E', accent: '#2F6646', sky: '#D5E6E4' },
  { wall: '#E0A63C', trim: '#2B4A5E', accent: '#3A7199', sky: '#DCE9E6' },
  { wall: '#7A3450', trim: '#4A1E32', accent: '#EE8B52', sky: '#FADFD6' },
  { wall: '#2E7474', trim: '#1C4848', accent: '#E2603A', sky: '#FBE6BE' },
  { wall: '#DE9199', trim: '#2F5644', accent: '#3F7D57', sky: '#FBEBD2' },
  { wall: '#5A463C', trim: '#33251E', accent: '#D98E1F', sky: '#E2EAD4' },
  { wall: '#8FAA84', trim: '#4A2C1D', accent: '#A8502F', sky: '#F9DCC8' },
  { wall: '#65568C', trim: '#392F56', accent: '#E0A63C', sky: '#F6DDDC' },
];
