import type { BrewSetup } from '../../../domain/journal/types';

type BrewRow = [
  daysAgo: number,
  grindSetting: string,
  timeS: number,
  rating: number,
  notes?: string,
  changes?: Partial<BrewSetup>,
];

/** The brews of one bean with one method. */
export interface BrewSeries {
  setup: Omit<BrewSetup, 'beanName' | 'grindSetting' | 'timeS'>;
  hour: number;
  rows: BrewRow[];
}

const V60 = {
  method: 'v60',
  recipeId: 'starter-everydayV60',
  recipeTitle: 'Everyday V60',
  grinder: 'Comandante C40',
  doseG: 15,
  yieldG: 240,
  waterTemperatureC: 94,
} as const;
const AEROPRESS = {
  ...V60,
  method: 'aeropress',
  recipeId: 'starter-easyAeropress',
  recipeTitle: 'Easy AeroPress',
  doseG: 13,
  yieldG: 220,
  waterTemperatureC: 95,
} as const;
const FRENCH_PRESS = {
  ...V60,
  method: 'frenchPress',
  recipeId: 'starter-cleanFrenchPress',
  recipeTitle: 'Clean French press',
  doseG: 30,
  yieldG: 500,
} as const;
const ESPRESSO = {
  method: 'espresso',
  recipeId: null,
  recipeTitle: null,
  grinder: '1Zpresso J-Ultra',
  doseG: 18,
  yieldG: 36,
  waterTemperatureC: null,
} as const;

export const PERSONAL_BEAN_ID = 'personal-finca-la-loma';

/** Days 1 to 12 form the running streak, and days 38 to 56 the longest. */
export const BREW_SERIES: BrewSeries[] = [
  {
    setup: { ...V60, beanId: 'guji-hambela' },
    hour: 8,
    rows: [
      [
        1,
        '22 clicks',
        170,
        4,
        'Last quarter of the bag. Still sweet, a little quieter.',
      ],
      [2, '23 clicks', 182, 4],
      [
        4,
        '22 clicks',
        175,
        5,
        'Blueberry jam, then jasmine as it cools. This is the one.',
      ],
      [5, '21 clicks', 195, 5],
      [
        7,
        '23 clicks',
        158,
        5,
        'Slower second pour. Peach all the way through.',
      ],
      [8, '21 clicks', 166, 5],
      [10, '20 clicks', 188, 4, 'Nearly there, slightly dry finish.'],
      [11, '24 clicks', 172, 3],
      [12, '20 clicks', 178, 3],
      [15, '19 clicks', 204, 3],
      [16, '18 clicks', 226, 2, 'Stalled. Bitter and muddy.'],
      [18, '25 clicks', 168, 3],
      [19, '26 clicks', 152, 3],
      [
        21,
        '27 clicks',
        164,
        2,
        'New bag. Smells wonderful, tastes thin and sour.',
      ],
    ],
  },
  {
    setup: { ...AEROPRESS, beanId: 'nyeri-peaberry' },
    hour: 14,
    rows: [
      [
        2,
        '16 clicks',
        180,
        5,
        'Pink grapefruit. Best desk coffee this month.',
        { waterTemperatureC: 97 },
      ],
      [3, '16 clicks', 180, 4, '', { waterTemperatureC: 97 }],
      [6, '17 clicks', 175, 4],
      [
        8,
        '16 clicks',
        185,
        3,
        'Kettle had cooled. Sharp.',
        { waterTemperatureC: 88 },
      ],
      [9, '17 clicks', 180, 4, '', { waterTemperatureC: 92 }],
      [14, '16 clicks', 170, 3, '', { waterTemperatureC: 92 }],
      [
        17,
        '17 clicks',
        190,
        5,
        'Blackcurrant cordial.',
        { waterTemperatureC: 98 },
      ],
      [20, '16 clicks', 180, 3, '', { waterTemperatureC: 90 }],
    ],
  },
  {
    setup: { ...FRENCH_PRESS, beanId: PERSONAL_BEAN_ID },
    hour: 10,
    rows: [
      [
        6,
        '28 clicks',
        480,
        4,
        'Ola brought this back from Colombia. Shared it over pancakes.',
      ],
      [12, '30 clicks', 420, 4],
    ],
  },
  {
    setup: { ...ESPRESSO, beanId: 'weir-espresso' },
    hour: 7,
    rows: [
      [1, '1.2.4', 28, 4, 'Praline. Lovely with a splash of milk.'],
      [4, '1.2.4', 29, 5, '', { yieldG: 38 }],
      [23, '1.2.4', 27, 4],
      [24, '1.1.8', 36, 3],
      [26, '1.2.4', 30, 4, '', { yieldG: 38 }],
      [27, '1.1.8', 38, 2, 'Dripped for ages. Ashy.'],
      [29, '1.3.0', 22, 3],
      [31, '1.3.0', 24, 4, '', { yieldG: 40 }],
      [33, '1.3.0', 21, 3],
    ],
  },
  {
    setup: { ...V60, beanId: 'sidama-bensa' },
    hour: 8,
    rows: [
      [35, '23 clicks', 172, 5, 'Strawberries and cream.', { yieldG: 225 }],
      [38, '23 clicks', 180, 5, '', { yieldG: 225 }],
      [40, '22 clicks', 186, 5, '', { yieldG: 225 }],
      [42, '23 clicks', 169, 5, 'Less water suits it.', { yieldG: 225 }],
      [44, '22 clicks', 178, 4],
      [46, '23 clicks', 171, 4],
      [48, '22 clicks', 190, 3, '', { yieldG: 255 }],
      [50, '23 clicks', 176, 3, 'Pleasant but watery.', { yieldG: 255 }],
      [52, '24 clicks', 165, 3, '', { yieldG: 270 }],
    ],
  },
  {
    setup: { ...AEROPRESS, beanId: 'yirgacheffe-konga' },
    hour: 13,
    rows: [
      [39, '16 clicks', 180, 4, 'Like Earl Grey with lemon.'],
      [41, '15 clicks', 210, 4],
      [43, '16 clicks', 150, 3],
      [45, '18 clicks', 210, 5],
      [47, '16 clicks', 180, 4],
      [49, '15 clicks', 120, 3, 'Pressed early, late for the tram.'],
      [51, '18 clicks', 180, 3],
      [53, '16 clicks', 150, 3],
    ],
  },
  {
    setup: {
      ...V60,
      beanId: 'tarrazu-lot-7',
      recipeId: null,
      recipeTitle: null,
    },
    hour: 8,
    rows: [
      [54, '24 clicks', 170, 4],
      [55, '22 clicks', 185, 3],
      [56, '24 clicks', 160, 3, 'Very boozy. Interesting once.'],
      [63, '26 clicks', 150, 3],
      [70, '22 clicks', 200, 4],
      [78, '20 clicks', 215, 2],
      [85, '26 clicks', 155, 3],
    ],
  },
  {
    setup: { ...FRENCH_PRESS, beanId: 'mogiana-sunrise' },
    hour: 9,
    rows: [
      [92, '30 clicks', 480, 3],
      [104, '28 clicks', 420, 3],
      [112, '30 clicks', 240, 2, 'Heavy and flat.'],
      [119, '32 clicks', 300, 3],
      [126, '32 clicks', 240, 2, 'First cup with the new grinder.'],
    ],
  },
];
