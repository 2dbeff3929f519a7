/** `npm test` runs this file first, on emulators that hold no data. */
import { randomUUID } from 'node:crypto';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { buildCatalogBean } from '../../domain/business/catalogBean';
import { buildClaim } from '../../domain/business/claims';
import { EMPTY_ACTIVITY_COUNTS } from '../../domain/business/statistics';
import { roundWantLocation } from '../../domain/business/wantAlerts';
import { formatQrPayload, signVenueCode } from '../../domain/checkIn/qrPayload';
import { getUserBeanDocumentId } from '../../domain/matching/types';
import { EMPTY_VENUE_DETAILS } from '../../domain/venues/buildVenue';
import type { VenueListing } from '../../domain/venues/schemas';
import { computeHmacHex } from '../../functions/src/checkIn/venueSecrets';
import { setCuratorRole } from '../../functions/src/curation/roles';
import { auth } from '../../functions/src/shared/admin';
import { findDocument } from '../../functions/src/shared/documents';
import { ensureUser, refreshRoleClaim } from '../../src/api/auth';
import { fetchVenueStatistics } from '../../src/api/business';
import { sendCheckIn } from '../../src/api/checkIn';
import { callAsCurator } from '../../src/api/curation';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { fetchPushMessages } from '../../src/api/notifications';
import { fetchDocument } from '../../src/api/reads';
import { submitVenue } from '../../src/api/venues';
import { sendWrite } from '../../src/api/writes';
import { BEAN_INPUT, CLAIM_DETAILS } from '../support/businessBuilders';
import { offsetPosition } from '../support/checkIn/offsetPosition';
import { createId } from '../support/database';
import { createGuestClient } from '../support/users';
import { buildBarItem } from '../support/venueBuilders';
import { waitUntil } from '../support/waitUntil';

const LISTING: VenueListing = {
  ...EMPTY_VENUE_DETAILS,
  kind: 'cafe',
  name: 'First Crack',
  address: 'Laugavegur 1',
  citySlug: 'reykjavik-is',
  position: { lat: 64.146, lon: -21.93 },
};

async function signUp(displayName: string) {
  const client = createGuestClient();
  const email = `${createId('user')}@peaberry.test`;
  const { user } = await createUserWithEmailAndPassword(
    client.auth,
    email,
    createId('password'),
  );
  await ensureUser(client, {
    displayName,
    language: 'en',
    timeZone: 'Atlantic/Reykjavik',
  });

  function setDocument(
    collection: string,
    document: { id: string },
    serverTimeFields: string[] = [],
  ): Promise<void> {
    return sendWrite(client, {
      writeId: randomUUID(),
      userId: user.uid,
      collection,
      documentId: document.id,
      operation: 'set',
      fields: document,
      serverTimeFields,
    });
  }

  return { client, email, userId: user.uid, setDocument };
}

async function createFirstCurator(): Promise<FirebaseClient> {
  const { client, email, userId } = await signUp('Clara');
  await auth.updateUser(userId, { emailVerified: true });
  await setCuratorRole(email, true);
  await refreshRoleClaim(client, 'curator');
  return client;
}

const TIMEOUT_MS = 180000;

it(
  'takes a venue from its submission to its first statistics',
  async () => {
    const [curator, owner, drinker] = await Promise.all([
      createFirstCurator(),
      signUp('Eva'),
      signUp('Noah'),
    ]);
    const venueId = randomUUID();

    await submitVenue(drinker.client, { ...LISTING, venueId });
    await callAsCurator(curator, 'vetVenue', {
      venueId,
      expectedStatus: 'submitted',
      listing: LISTING,
    });

    const claim = buildClaim(owner.userId, venueId, CLAIM_DETAILS);
    await owner.setDocument('ownerClaims', claim, ['createdAt']);
    await callAsCurator(curator, 'decideClaim', {
      claimId: claim.id,
      rejectionReason: null,
    });
    await refreshRoleClaim(owner.client, 'owner');

    const venue = await fetchDocument(owner.client, `venues/${venueId}`);
    const bean = buildCatalogBean(randomUUID(), BEAN_INPUT, venue);
    await owner.setDocument('beans', bean);

    const { userId } = drinker;
    const wantedBean = {
      id: getUserBeanDocumentId(userId, bean.id),
      userId,
      beanId: bean.id,
      radiusKm: 10,
    };
    await drinker.setDocument('wanted', wantedBean, ['createdAt']);
    await drinker.setDocument('wantLocations', {
      id: userId,
      userId,
      ...roundWantLocation(offsetPosition(venue, { northMeters: 3000 })),
    });
    await waitUntil(async () =>
      expect(
        await findDocument(`wantSubscriptions/${wantedBean.id}`),
      ).toBeDefined(),
    );

    await owner.setDocument(
      'barItems',
      buildBarItem({ venueId, beanId: bean.id }),
      ['sinceAt'],
    );
    await waitUntil(async () =>
      expect(await fetchPushMessages(drinker.client)).toMatchObject([
        { kind: 'wantAlert', venueId },
        { kind: 'venueDecision', isAccepted: true },
      ]),
    );

    const secret = await fetchDocument(owner.client, `venueSecrets/${venueId}`);
    await sendCheckIn(drinker.client, {
      requestId: randomUUID(),
      qrPayload: formatQrPayload(
        signVenueCode(venueId, secret, computeHmacHex),
      ),
      position: offsetPosition(venue, { northMeters: 50 }),
    });

    await waitUntil(async () =>
      expect(
        (await fetchVenueStatistics(owner.client, venueId)).totals,
      ).toEqual({
        ...EMPTY_ACTIVITY_COUNTS,
        visitCount: 1,
        stampCount: 1,
        wantAlertCount: 1,
      }),
    );
  },
  TIMEOUT_MS,
);
