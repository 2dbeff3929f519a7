export const FLAVOR_FAMILIES = [
  'berry',
  'citrus',
  'stoneFruit',
  'tropical',
  'driedFruit',
  'floral',
  'sweet',
  'cocoa',
  'nutty',
  'spice',
  'fermented',
  'green',
  'roasted',
] as const;

export type FlavorFamily = (typeof FLAVOR_FAMILIES)[number];

/** The flavor wheel. Documents store these ids, so an id is never renamed. */
export const FLAVOR_NOTES_BY_FAMILY = {
  berry: [
    'blueberry',
    'raspberry',
    'strawberry',
    'blackberry',
    'blackcurrant',
    'redcurrant',
    'cranberry',
    'gooseberry',
    'mulberry',
    'lingonberry',
    'redGrape',
    'whiteGrape',
    'pomegranate',
    'redFruit',
    'berries',
    'jam',
  ],
  citrus: [
    'orange',
    'lemon',
    'lime',
    'grapefruit',
    'mandarin',
    'bergamot',
    'bloodOrange',
    'orangeZest',
    'pomelo',
    'yuzu',
    'kumquat',
    'marmalade',
    'lemonade',
    'citrus',
  ],
  stoneFruit: [
    'cherry',
    'peach',
    'plum',
    'apricot',
    'nectarine',
    'blackCherry',
    'whitePeach',
    'yellowPlum',
    'apple',
    'redApple',
    'greenApple',
    'pear',
    'quince',
    'persimmon',
    'stoneFruit',
    'ripeFruit',
  ],
  tropical: [
    'pineapple',
    'mango',
    'papaya',
    'passionFruit',
    'lychee',
    'guava',
    'melon',
    'watermelon',
    'kiwi',
    'banana',
    'coconut',
    'starFruit',
    'jackfruit',
    'tropicalFruit',
  ],
  driedFruit: [
    'raisin',
    'fig',
    'date',
    'prune',
    'sultana',
    'driedApricot',
    'tamarind',
    'cascara',
    'candiedFruit',
    'driedFruit',
  ],
  floral: [
    'jasmine',
    'orangeBlossom',
    'rose',
    'hibiscus',
    'lavender',
    'honeysuckle',
    'chamomile',
    'elderflower',
    'violet',
    'lilac',
    'rosehip',
    'blackTea',
    'earlGrey',
    'whiteTea',
    'oolong',
    'floral',
  ],
  sweet: [
    'caramel',
    'honey',
    'brownSugar',
    'vanilla',
    'toffee',
    'molasses',
    'butterscotch',
    'caneSugar',
    'panela',
    'mapleSyrup',
    'fudge',
    'cream',
    'butter',
    'custard',
    'marshmallow',
    'biscuit',
    'candy',
    'cola',
    'syrup',
  ],
  cocoa: [
    'chocolate',
    'darkChocolate',
    'milkChocolate',
    'whiteChocolate',
    'cocoa',
    'cocoaNibs',
    'brownie',
    'chocolateTruffle',
  ],
  nutty: [
    'almond',
    'hazelnut',
    'walnut',
    'pecan',
    'cashew',
    'macadamia',
    'peanut',
    'pistachio',
    'chestnut',
    'nougat',
    'marzipan',
    'praline',
    'nuts',
  ],
  spice: [
    'cinnamon',
    'clove',
    'nutmeg',
    'cardamom',
    'ginger',
    'gingerbread',
    'licorice',
    'anise',
    'blackPepper',
    'spices',
  ],
  fermented: [
    'winey',
    'redWine',
    'whiteWine',
    'champagne',
    'cider',
    'rum',
    'brandy',
    'whisky',
    'amaretto',
    'yogurt',
    'funky',
  ],
  green: [
    'rhubarb',
    'lemongrass',
    'greenTea',
    'mint',
    'sage',
    'rosemary',
    'eucalyptus',
    'hops',
    'tomato',
    'grassy',
    'herbal',
  ],
  roasted: [
    'smoky',
    'tobacco',
    'malt',
    'toast',
    'cereal',
    'burntSugar',
    'cedar',
    'leather',
    'earthy',
    'roasty',
  ],
} as const satisfies Record<FlavorFamily, readonly string[]>;

export type FlavorNote = (typeof FLAVOR_NOTES_BY_FAMILY)[FlavorFamily][number];

export function getFamilyNotes(family: FlavorFamily): readonly FlavorNote[] {
  return FLAVOR_NOTES_BY_FAMILY[family];
}

export const FLAVOR_NOTES = FLAVOR_FAMILIES.flatMap(getFamilyNotes);

const FAMILY_BY_NOTE = Object.fromEntries(
  FLAVOR_FAMILIES.flatMap(family =>
    getFamilyNotes(family).map(note => [note, family]),
  ),
) as Record<FlavorNote, FlavorFamily>;

const FLAVOR_NOTE_SET: ReadonlySet<string> = new Set(FLAVOR_NOTES);

export function isFlavorNote(value: string): value is FlavorNote {
  return FLAVOR_NOTE_SET.has(value);
}

export function getFlavorFamily(note: FlavorNote): FlavorFamily {
  return FAMILY_BY_NOTE[note];
}

/** Returns the distinct families of `notes`, in order of first occurrence. */
export function getFlavorFamilies(
  notes: readonly FlavorNote[],
): FlavorFamily[] {
  return [...new Set(notes.filter(isFlavorNote).map(getFlavorFamily))];
}
