/** Fictional users without a login, who author the seeded posts, reviews and recipes. */
export const COMMUNITY_MEMBERS = {
  tomas: 'Tomáš Beneš',
  jana: 'Jana Nováková',
  lena: 'Lena Hoffmann',
  piotr: 'Piotr Zieliński',
  ines: 'Inês Carvalho',
  haruki: 'Haruki Mori',
  olena: 'Olena Bondar',
  felix: 'Felix Gruber',
  sofia: 'Sofia Lindqvist',
  sam: 'Sam Okafor',
};

/** A member's key is their user id. */
export type CommunityMemberId = keyof typeof COMMUNITY_MEMBERS;
