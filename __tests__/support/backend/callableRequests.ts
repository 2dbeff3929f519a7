import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { formatMediaUrl } from '../../../domain/media/media';
import { BEAN_INPUT, buildEventDetails } from '../businessBuilders';

const POSITION = { lat: 50.08, lon: 14.42 };
const RATING = { score: 5, highlights: ['coffee'], comment: 'Lovely.' };
const CREDENTIAL = { id: 'id', rawId: 'id', type: 'public-key' };
const LISTING = {
  kind: 'cafe',
  name: 'Corner Café',
  address: '1 Market Street',
  citySlug: 'prague-cz',
  position: POSITION,
  attributes: { work: true, dog: false, outdoor: false },
  brewMethods: ['v60'],
  openingHours: [{ weekday: 1, opensAt: '08:00', closesAt: '17:00' }],
  website: 'https://corner.example',
  phone: '+420 601 123 456',
};

/** A well-formed request, with every field, for each callable that needs no account. */
export const PUBLIC_REQUESTS = {
  finishPasskeySignIn: {
    challengeId: 'challenge',
    credential: {
      ...CREDENTIAL,
      response: { clientDataJSON: 'a', authenticatorData: 'a', signature: 'a' },
    },
  },
  getSignInOptions: {},
  requestSignInCode: { recipient: 'alex@peaberry.test', language: 'en' },
  startPasskeySignIn: {},
  verifySignInCode: {
    recipient: '+420601123456',
    requestId: 'request',
    code: '123456',
  },
};

export const USER_REQUESTS = {
  attachVisitPhoto: {
    visitId: 'visit',
    photoUrl: formatMediaUrl(randomUUID()),
  },
  checkIn: {
    requestId: randomUUID(),
    position: { ...POSITION, accuracyMeters: 10 },
    qrPayload: 'payload',
    venueId: 'venue',
    rating: RATING,
  },
  createFriendCode: {},
  deleteAccount: { shouldEraseText: false },
  ensureUser: {
    displayName: 'Alex Doe',
    language: 'en',
    timeZone: 'Europe/Prague',
  },
  exportAccountData: {},
  finishPasskeyRegistration: {
    challengeId: 'challenge',
    credential: {
      ...CREDENTIAL,
      response: { clientDataJSON: 'a', attestationObject: 'a' },
    },
  },
  getFriendQr: {},
  getVenueStatistics: { venueId: 'venue' },
  listPasskeys: {},
  rateVisit: { requestId: randomUUID(), visitId: 'visit', rating: RATING },
  redeemFriendCode: { code: 'ABCD2345' },
  removeFriend: { userId: 'friend' },
  removePasskey: { passkeyId: 'passkey' },
  replaceVenueCode: { venueId: 'venue', version: 1 },
  scanFriendQr: { userId: 'friend', token: 'token' },
  setPostWaiting: { postId: 'post', isWaiting: false },
  startPasskeyRegistration: {},
  submitVenue: { ...LISTING, venueId: randomUUID() },
  uploadMedia: { base64: '/9j/AAAA' },
};

export const CURATOR_REQUESTS = {
  cancelCuratedEvent: { eventId: 'event' },
  closeVenue: { venueId: 'venue' },
  decideClaim: { claimId: 'claim', rejectionReason: 'Unconfirmed.' },
  decideEdit: { editId: 'edit', rejectionReason: 'Unconfirmed.' },
  moderateContent: { caseId: 'case', action: 'hide' },
  rejectVenue: { venueId: 'venue', reason: 'A duplicate.' },
  revokeClaim: { claimId: 'claim', reason: 'Sold.' },
  saveCityStamp: {
    citySlug: 'prague-cz',
    design: {
      label: 'Praha',
      frame: 'circle',
      ink: 'cherry',
      ornament: 'star',
      landmark: 'charlesBridge',
    },
    artworkUrl: formatMediaUrl(randomUUID()),
  },
  saveCuratedBarItem: {
    venueId: 'venue',
    beanId: 'bean',
    method: 'v60',
    active: true,
  },
  saveCuratedBean: { venueId: 'venue', beanId: 'bean', input: BEAN_INPUT },
  saveCuratedEvent: {
    eventId: 'event',
    venueId: 'venue',
    details: buildEventDetails(),
  },
  saveFestival: {
    eventId: 'festival',
    festival: {
      ...omit(buildEventDetails(), ['kind']),
      locationName: 'Market Hall',
      citySlug: 'prague-cz',
      position: POSITION,
    },
  },
  saveGlossaryTerm: {
    slug: 'bloom',
    language: 'en',
    category: 'term',
    title: 'Bloom',
    keywords: 'bloom',
    body: 'The first pour.',
    relatedSlugs: ['v60'],
  },
  setChampionRecipe: { recipeId: 'recipe', isChampion: true },
  vetVenue: { venueId: 'venue', expectedStatus: 'submitted', listing: LISTING },
};
