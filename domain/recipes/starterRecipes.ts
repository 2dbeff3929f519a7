import type { Recipe, RecipeContent } from './types';

/** A step's duration in seconds (0 when untimed) and its water target in grams. */
type StepAmounts = readonly [seconds: number, waterTargetG?: number];

type StarterDefinition = Pick<
  RecipeContent,
  | 'method'
  | 'grindSize'
  | 'doseG'
  | 'waterG'
  | 'waterTemperatureC'
  | 'tasteTags'
> & {
  /** In order; each key is also the key of the step's text. */
  steps: Record<string, StepAmounts>;
};

/** The text is in the `starterRecipes` namespace. It names no weight, because text is not scaled. */
const STARTER_DEFINITIONS = {
  everydayV60: {
    method: 'v60',
    grindSize: 'mediumFine',
    doseG: 15,
    waterG: 250,
    waterTemperatureC: 94,
    tasteTags: ['balanced', 'sweet'],
    steps: {
      prepare: [0],
      bloom: [45, 50],
      pour: [30, 150],
      topUp: [30, 250],
      drain: [75],
    },
  },
  icedV60: {
    method: 'v60',
    grindSize: 'mediumFine',
    doseG: 20,
    waterG: 200,
    waterTemperatureC: 96,
    tasteTags: ['bright', 'delicate', 'lightRoast'],
    steps: {
      prepare: [0],
      bloom: [45, 50],
      pour: [35, 130],
      topUp: [30, 200],
      drain: [40],
    },
  },
  easyAeropress: {
    method: 'aeropress',
    grindSize: 'mediumFine',
    doseG: 13,
    waterG: 220,
    waterTemperatureC: 95,
    tasteTags: ['sweet', 'delicate', 'lightRoast'],
    steps: {
      prepare: [0],
      pour: [15, 220],
      steep: [105],
      swirl: [30],
      press: [30],
    },
  },
  shortAeropress: {
    method: 'aeropress',
    grindSize: 'fine',
    doseG: 18,
    waterG: 90,
    waterTemperatureC: 88,
    tasteTags: ['mellow', 'fullBodied', 'darkRoast'],
    steps: {
      prepare: [0],
      pour: [10, 90],
      stir: [15],
      steep: [65],
      press: [30],
    },
  },
  cleanFrenchPress: {
    method: 'frenchPress',
    grindSize: 'mediumCoarse',
    doseG: 30,
    waterG: 500,
    waterTemperatureC: 95,
    tasteTags: ['sweet', 'fullBodied', 'mediumRoast'],
    steps: {
      prepare: [0],
      pour: [30, 500],
      steep: [210],
      skim: [30],
      settle: [240],
      press: [15],
    },
  },
  chemexForTwo: {
    method: 'chemex',
    grindSize: 'mediumCoarse',
    doseG: 30,
    waterG: 500,
    waterTemperatureC: 95,
    tasteTags: ['bright', 'delicate'],
    steps: {
      prepare: [0],
      bloom: [45, 80],
      pour: [45, 300],
      topUp: [45, 500],
      drain: [135],
    },
  },
  pulsedKalita: {
    method: 'kalita',
    grindSize: 'medium',
    doseG: 20,
    waterG: 320,
    waterTemperatureC: 93,
    tasteTags: ['balanced', 'sweet', 'mediumRoast'],
    steps: {
      prepare: [0],
      bloom: [40, 60],
      pour: [40, 190],
      topUp: [40, 320],
      drain: [75],
    },
  },
  waterFirstClever: {
    method: 'clever',
    grindSize: 'mediumFine',
    doseG: 18,
    waterG: 300,
    waterTemperatureC: 96,
    tasteTags: ['balanced', 'sweet'],
    steps: {
      prepare: [0],
      pour: [0, 300],
      steep: [120],
      stir: [30],
      drain: [60],
    },
  },
  classicEspresso: {
    method: 'espresso',
    grindSize: 'fine',
    doseG: 18,
    waterG: 36,
    waterTemperatureC: 93,
    tasteTags: ['balanced', 'fullBodied', 'mediumRoast'],
    steps: { prepare: [0], flush: [0], pull: [28, 36] },
  },
  longEspresso: {
    method: 'espresso',
    grindSize: 'fine',
    doseG: 17,
    waterG: 48,
    waterTemperatureC: 95,
    tasteTags: ['bright', 'sweet', 'lightRoast'],
    steps: { prepare: [0], preinfuse: [8], pull: [20, 48] },
  },
  gentleMoka: {
    method: 'mokaPot',
    grindSize: 'fine',
    doseG: 15,
    waterG: 150,
    waterTemperatureC: 90,
    tasteTags: ['fullBodied', 'sweet', 'mediumRoast'],
    steps: { fill: [0, 150], prepare: [0], heat: [0], brew: [45], cool: [10] },
  },
  overnightColdBrew: {
    method: 'coldBrew',
    grindSize: 'coarse',
    doseG: 60,
    waterG: 750,
    waterTemperatureC: null,
    tasteTags: ['mellow', 'sweet', 'mediumRoast'],
    steps: { pour: [0, 750], stir: [30], steep: [57600], strain: [270] },
  },
  breakfastBatch: {
    method: 'batchBrew',
    grindSize: 'medium',
    doseG: 60,
    waterG: 1000,
    waterTemperatureC: null,
    tasteTags: ['balanced', 'mediumRoast'],
    steps: {
      prepare: [0],
      fill: [0, 1000],
      start: [45],
      stir: [15],
      brew: [300],
    },
  },
  clearSiphon: {
    method: 'siphon',
    grindSize: 'medium',
    doseG: 20,
    waterG: 300,
    waterTemperatureC: 92,
    tasteTags: ['bright', 'delicate', 'lightRoast'],
    steps: { fill: [0, 300], heat: [0], stir: [15], steep: [55], drain: [50] },
  },
  slowCezve: {
    method: 'cezve',
    grindSize: 'extraFine',
    doseG: 7,
    waterG: 70,
    waterTemperatureC: 60,
    tasteTags: ['fullBodied', 'sweet'],
    steps: { pour: [0, 70], stir: [10], heat: [130], settle: [120] },
  },
} satisfies Record<string, StarterDefinition>;

type StarterKey = keyof typeof STARTER_DEFINITIONS;

interface StarterText {
  title: string;
  description: string;
  steps: Record<string, string>;
}

const STARTER_ID_PREFIX = 'starter-';

export function isStarterRecipeId(recipeId: string): boolean {
  return recipeId.startsWith(STARTER_ID_PREFIX);
}

function buildStarterRecipe(key: StarterKey, text: StarterText): Recipe {
  const definition: StarterDefinition = STARTER_DEFINITIONS[key];
  return {
    ...definition,
    id: `${STARTER_ID_PREFIX}${key}`,
    title: text.title,
    description: text.description,
    steps: Object.entries(definition.steps).map(
      ([stepKey, [seconds, waterTargetG = null]]) => ({
        text: text.steps[stepKey] ?? '',
        seconds,
        waterTargetG,
      }),
    ),
    gear: [],
    grinder: null,
    grindSetting: '',
    visibility: 'public',
    authorId: null,
    authorName: 'Peaberry',
    authorType: 'starter',
    venueId: null,
    createdAt: 0,
  };
}

export function buildStarterRecipes(
  getText: (key: StarterKey) => StarterText,
): Recipe[] {
  const keys = Object.keys(STARTER_DEFINITIONS) as StarterKey[];
  return keys.map(key => buildStarterRecipe(key, getText(key)));
}
