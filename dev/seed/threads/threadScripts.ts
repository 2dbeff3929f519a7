import type { ThreadPost } from '../../../domain/threads/types';
import type { SeedUserId } from '../displayNames';

export type PostScript = [
  authorId: SeedUserId,
  ageHours: number,
  body: string,
  overrides?: Partial<
    Pick<
      ThreadPost,
      'id' | 'isEdited' | 'isDeleted' | 'status' | 'answerStatus'
    >
  >,
];

/** A top-level post, then its replies. */
export type ConversationScript = [PostScript, ...PostScript[]];

const DISMISSED = { answerStatus: 'none' } as const;

// prettier-ignore
export const THREAD_SCRIPTS: Record<string, ConversationScript[]> = {
  'lantern-room': [
    [
      ['regular-drinker', 1300, 'Do you grind beans to take home? My grinder is in for repair.', { id: 'lantern-grinding' }],
      ['venue-owner', 1297, 'Of course. Tell us your brewer and we will set the EK43 for it.', { id: 'lantern-grinding-answer' }],
    ],
    [['felix', 1210, 'Came for one espresso between trains, stayed for three. Missed the train.', DISMISSED]],
    [
      ['sofia', 1100, 'Is there step-free access? I am bringing my dad, who uses a wheelchair.'],
      ['venue-owner', 1098, 'There is one step, and a ramp behind the door. Ring the brass bell and we will put it out.'],
    ],
    [['haruki', 980, 'プラハで飲んだ中で一番おいしいコーヒーでした。また来ます ☕️', DISMISSED]],
    [
      ['sam', 860, 'How is it for working? I need a socket and two quiet hours.'],
      ['lena', 858, 'The bench along the back wall has sockets. Quiet until about eleven.'],
      ['venue-owner', 855, 'Laptops are welcome on weekdays. At weekends we keep the tables for talking.'],
    ],
    [['olena', 740, 'The cardamom bun with the Huila espresso. That is all I came to say.', DISMISSED]],
    [
      ['piotr', 650, '', { isDeleted: true }],
      ['jana', 648, 'It turned up! They have it behind the bar.'],
    ],
    [
      ['ines', 560, 'Any decaf worth ordering?'],
      ['venue-owner', 556, 'A sugarcane Colombian, on its own grinder. Half the team drinks it after three.'],
    ],
    [
      ['lena', 470, 'What water do you brew with? My bag tastes flatter at home in Berlin.'],
      ['venue-owner', 466, 'Reverse osmosis, remineralised to about 70 ppm. Berlin tap is very hard, so try half tap, half distilled.'],
      ['lena', 420, 'That was it. The florals are back.'],
    ],
    [['tomas', 380, 'The courtyard is open again, with blankets and a water bowl for the dog.', DISMISSED]],
    [
      ['felix', 300, 'Do you sell gift cards?'],
      ['venue-owner', 298, 'We do, at the bar, in any amount.'],
    ],
    [['sofia', 240, 'Dad loved it. Thank you for the ramp and for the long talk about Kenyan coffee.', DISMISSED]],
    [['sam', 190, 'Anyone who puts milk in this deserves instant coffee for life. Idiots.', { id: 'lantern-insult', status: 'hidden' }]],
    [
      ['piotr', 150, 'Is the Tarrazú a washed or a honey lot this season?'],
      ['venue-owner', 148, 'Ask at the bar for the farm card. It has the whole story, down to the drying days.'],
    ],
    [
      ['regular-drinker', 74, 'Could you share your V60 recipe for the Guji? Mine never gets that blueberry note.', { id: 'lantern-recipe' }],
      ['piotr', 72, 'Mine opened up after two weeks of rest.'],
      ['venue-owner', 70, '15 g to 250 g at 94 °C. Bloom for 45 seconds, then two gentle pours. Aim for 2:45.', { isEdited: true }],
      ['regular-drinker', 49, 'Blueberries found. Thank you both!'],
      ['ines', 5, 'Tried this today on a Kalita and it works there too.', { id: 'lantern-recipe-kalita' }],
    ],
    [['olena', 31, 'Is there still room at the cupping? It would be my first one.', { id: 'lantern-cupping' }]],
    [
      ['tomas', 27, 'Best flat white I have had this year. Which milk do you use?'],
      ['venue-owner', 25, 'Thank you! Whole milk from a farm near Kolín. Oat costs nothing extra.'],
    ],
    [
      ['jana', 2, 'Is the Guji on batch brew too, or only as a pour-over?'],
      ['venue-owner', 1, 'Batch until noon, pour-over all day. We have about four days of it left.'],
    ],
  ],
  'north-slope': [
    [
      ['venue-owner', 200, 'The new Ethiopian harvest has landed. We roast on Tuesdays, and the door is open if you would like to watch.'],
      ['tomas', 196, 'I can smell it from the tram stop.'],
    ],
    [
      ['regular-drinker', 22, 'How long should I rest your espresso roast?'],
      ['venue-owner', 3, 'Ten days at least. It is at its best in the third week.'],
    ],
    [['felix', 6, 'Do you ship to Austria, and is there a 1 kg bag?']],
  ],
  'paper-crane': [
    [['jana', 120, 'They fold a paper crane for every pour-over. I have a whole flock on my desk.']],
    [['regular-drinker', 52, 'Selling my old hand grinder, barely used. Message me for the price.', { id: 'crane-advert', status: 'hidden' }]],
    [['sam', 9, 'CHEAP BEANS 70% OFF!!! Today only at bargain-beans.example', { id: 'crane-spam' }]],
  ],
  'little-owl': [
    [
      ['regular-drinker', 100, 'Is it calm enough here on a Sunday to read?'],
      ['jana', 96, 'Before ten, yes. Take the armchair upstairs.'],
    ],
    [['piotr', 14, 'The tall barista with the glasses lives above the bakery next door, just knock if they are closed.', { id: 'owl-address' }]],
  ],
  'vltava-roastworks': [[['tomas', 80, 'Bring your own tin and they take a tenth off the price.']]],
  'second-crack': [[['olena', 44, 'The espresso flight is the quickest coffee lesson in town.'], ['sam', 40, 'Ask for the natural last.']]],
  'kiez-roesterei': [[['lena', 30, 'Samstags gibt es frisch geröstete Restposten zum halben Preis.'], ['felix', 28, 'Danke für den Tipp!']]],
  'wisla-roasters': [[['piotr', 60, 'Najlepszy przelew w Warszawie, a do tego widok na piec.']]],
  'sete-colinas': [[['ines', 18, 'Vale cada degrau da subida. Peçam o filtro do dia.']]],
  'kumo-roastery': [[['haruki', 12, '浅煎りのケニアがおすすめです。朝は空いています。']]],
};
