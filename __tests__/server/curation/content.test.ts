import { randomUUID } from 'node:crypto';
import { getEventLocation } from '../../../domain/events/schemas';
import { formatMediaUrl } from '../../../domain/media/media';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import { cancelCuratedEvent } from '../../../functions/src/curation/cancelCuratedEvent';
import { saveCityStamp } from '../../../functions/src/curation/saveCityStamp';
import { saveCuratedBarItem } from '../../../functions/src/curation/saveCuratedBarItem';
import { saveCuratedBean } from '../../../functions/src/curation/saveCuratedBean';
import { saveCuratedEvent } from '../../../functions/src/curation/saveCuratedEvent';
import { saveFestival } from '../../../functions/src/curation/saveFestival';
import { setChampionRecipe } from '../../../functions/src/curation/setChampionRecipe';
import { findDocument } from '../../../functions/src/shared/documents';
import { createBean } from '../../support/beanFactories';
import { buildRecipe } from '../../support/buildRecipe';
import { BEAN_INPUT, buildEventDetails } from '../../support/businessBuilders';
import { runAsCurator, storeUser } from '../../support/businessFactories';
import { createId, storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { createEvent, createVenue } from '../../support/venueFactories';

describe('unclaimed venues', () => {
  it('adds a bean to the synced catalog', async () => {
    const { id: venueId } = await createVenue();
    const beanId = createId('bean');

    await runAsCurator(saveCuratedBean, { venueId, beanId, input: BEAN_INPUT });

    expect(await findDocument(`beans/${beanId}`)).toMatchObject({
      name: BEAN_INPUT.name,
      ownerVenueId: venueId,
      updatedAt: expect.any(Number),
    });
  });

  it("refuses to replace another venue's bean", async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);

    await expect(
      runAsCurator(saveCuratedBean, {
        venueId: venue.id,
        beanId: bean.id,
        input: BEAN_INPUT,
      }),
    ).rejects.toMatchObject({ details: { reason: 'forbidden' } });
  });

  it('refuses to put an unknown bean on bar', async () => {
    const { id: venueId } = await createVenue();

    await expect(
      runAsCurator(saveCuratedBarItem, {
        venueId,
        beanId: 'missing',
        method: 'v60',
        active: true,
      }),
    ).rejects.toMatchObject({ details: { reason: 'notFound' } });
  });

  it('keeps interestedCount when an event is edited', async () => {
    const venue = await createVenue();
    const { id: eventId } = await createEvent({
      ...getEventLocation(venue),
      interestedCount: 7,
    });
    const details = buildEventDetails();

    await runAsCurator(saveCuratedEvent, {
      venueId: venue.id,
      eventId,
      details,
    });

    expect(await findDocument(`events/${eventId}`)).toMatchObject({
      ...details,
      interestedCount: 7,
    });
  });

  it.each(
    Object.entries({
      saveCuratedBean,
      saveCuratedBarItem,
      saveCuratedEvent,
      cancelCuratedEvent,
    }),
  )('%s refuses a claimed venue', async (_, callable) => {
    const venue = await createVenue({ ownerIds: ['owner'] });
    const event = await createEvent(getEventLocation(venue));
    const request = {
      venueId: venue.id,
      eventId: event.id,
      beanId: 'bean',
      method: 'v60',
      active: false,
      input: BEAN_INPUT,
      details: buildEventDetails(),
    };

    await expect(runAsCurator(callable, request)).rejects.toMatchObject({
      details: { reason: 'venueClaimed' },
    });
  });
});

describe('festivals', () => {
  const festival = {
    ...buildEventDetails(),
    locationName: 'Harbour Hall',
    citySlug: 'oslo-no',
    position: { lat: 59.91, lon: 10.75 },
  };

  it("stores a festival without a venue in its city's time zone", async () => {
    const eventId = createId('event');

    await runAsCurator(saveFestival, { eventId, festival });

    expect(await findDocument(`events/${eventId}`)).toMatchObject({
      kind: 'festival',
      venueId: null,
      timeZone: 'Europe/Oslo',
      status: 'scheduled',
    });
  });

  it("refuses to replace a venue's event", async () => {
    const { id: eventId } = await createEvent({ venueId: 'venue' });

    await expect(
      runAsCurator(saveFestival, { eventId, festival }),
    ).rejects.toMatchObject({ details: { reason: 'forbidden' } });
  });

  it('cancels a festival', async () => {
    const { id: eventId } = await createEvent();

    await runAsCurator(cancelCuratedEvent, { eventId });

    expect(await findDocument(`events/${eventId}`)).toMatchObject({
      status: 'cancelled',
    });
  });
});

describe('saveCityStamp', () => {
  const design = getDefaultStampDesign('bergen-no', 'Bergen');

  async function saveArtwork(
    citySlug: string,
    uploaderId?: string,
  ): Promise<string> {
    const curator = await storeUser({ role: 'curator' });
    const { id } = await storeDocument('media', {
      id: randomUUID(),
      userId: uploaderId ?? curator.id,
    });
    await runCallable(saveCityStamp, curator, {
      citySlug,
      design,
      artworkUrl: formatMediaUrl(id),
    });
    return `media/${id}`;
  }

  it("detaches artwork from the curator's account", async () => {
    expect(await findDocument(await saveArtwork('bergen-no'))).toMatchObject({
      userId: null,
    });
  });

  it('deletes artwork that is no longer used', async () => {
    const mediaPath = await saveArtwork('trondheim-no');

    await runAsCurator(saveCityStamp, {
      citySlug: 'trondheim-no',
      design,
      artworkUrl: null,
    });

    expect(await findDocument(mediaPath)).toBeUndefined();
  });

  it("refuses another user's upload", async () => {
    await expect(saveArtwork('bergen-no', 'other-user')).rejects.toMatchObject({
      details: { reason: 'forbidden' },
    });
  });

  it('refuses an unknown city', async () => {
    await expect(saveArtwork('atlantis-xx')).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });
  });
});

describe('setChampionRecipe', () => {
  it.each([
    [{ authorType: 'community' }, true, 'champion'],
    [{ authorType: 'champion' }, false, 'community'],
    [{ authorType: 'champion', venueId: 'venue' }, false, 'roaster'],
  ])(
    'changes %j with isChampion %s to %s',
    async (overrides, isChampion, authorType) => {
      const { id: recipeId } = await storeDocument(
        'recipes',
        buildRecipe({ visibility: 'public', ...overrides }),
      );

      await runAsCurator(setChampionRecipe, { recipeId, isChampion });

      expect(await findDocument(`recipes/${recipeId}`)).toMatchObject({
        authorType,
      });
    },
  );

  it('treats a private recipe as missing', async () => {
    const { id: recipeId } = await storeDocument('recipes', buildRecipe());

    await expect(
      runAsCurator(setChampionRecipe, { recipeId, isChampion: true }),
    ).rejects.toMatchObject({ details: { reason: 'notFound' } });
  });
});
