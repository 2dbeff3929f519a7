/** Comments that suit any venue, by score. */
export const COMMENTS_BY_SCORE: Partial<Record<number, string[]>> = {
  3: [
    'Good coffee, but we waited twenty minutes for a table.',
    'The espresso ran a little sour today. The filter was better.',
  ],
  4: [
    'Clean, sweet batch brew. It gets loud around noon.',
    'A proper flat white and a very good cardamom bun.',
    'Small room, careful brewing. Come before ten for a seat.',
    'A little pricey, but the pour-over is worth it.',
  ],
  5: [
    'The barista talked me through three filters and was right about all of them.',
    'Best espresso I have had this year. Syrupy, bright and served with a smile.',
    'Quiet mornings, big windows and a filter that tastes like peach tea.',
    'They reground and pulled my shot again without being asked. That kind of place.',
    'Came for one cup, left with two bags of beans.',
    'The window seat and a V60 make my favourite hour of the week.',
    'Silky milk, and the guest espresso changes every fortnight.',
  ],
};
