import { screen } from '@testing-library/react-native';
import { MEDIA_URL_PATTERN } from '../../../domain/media/media';
import { firestore } from '../../../functions/src/shared/admin';
import { createBean } from '../../support/beanFactories';
import { buildRecipeBy } from '../../support/buildRecipe';
import { storeUser } from '../../support/businessFactories';
import { createDeviceAt } from '../../support/createDeviceAt';
import { createId, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchAsCurator } from '../../support/launchWithRole';
import { createVenue } from '../../support/venueFactories';
import { waitForDocuments } from '../../support/waitForDocuments';

describe("a venue's tools", () => {
  it("maintain an unclaimed venue's bar with the owner's screen", async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    await launchAsCurator(`curator/venues/${venue.id}`);
    await pressButton(/Beans on bar/);

    await pressButton('Put a bean on bar');
    await fillField('Search beans, roasters, notes', bean.name);
    await pressControl('radio', new RegExp(bean.name));
    await pressControl('radio', 'Chemex');

    await waitForDocuments('barItems', { venueId: venue.id }, [
      { beanId: bean.id, active: true },
    ]);
  });

  it('close the venue after a confirmation', async () => {
    const venue = await createVenue();
    await launchAsCurator(`curator/venues/${venue.id}`);

    await pressButton('Mark as closed');
    await screen.findByText(`Has ${venue.name} closed for good?`);
    await pressButton('Mark as closed');

    await waitForDocuments('venues', { name: venue.name }, [
      { status: 'closed' },
    ]);
  });

  it('report a missing venue instead of a missing role', async () => {
    await launchAsCurator(`curator/venues/${createId('venue')}`);

    expect(
      await screen.findByText('This place is not listed'),
    ).toBeOnTheScreen();
  });
});

it("adds a festival in the time zone of its pin's city", async () => {
  const title = createId('Filter Days');
  await launchAsCurator(
    'curator/festivals',
    createDeviceAt({ lat: 58.38, lon: 26.73 }),
  );
  await pressButton('Add a festival');
  await screen.findByRole('button', { name: 'Show my location' });

  await pressButton('The pin is right');
  await fillField('Site', 'Market Hall');
  await fillField('Title', title);
  await pressButton('Save');

  await waitForDocuments('events', { title }, [
    {
      kind: 'festival',
      venueId: null,
      city: 'Tartu',
      timeZone: 'Europe/Tallinn',
    },
  ]);
});

it('saves a city stamp with uploaded artwork', async () => {
  await firestore.doc('cityStamps/tartu-ee').delete();
  await launchAsCurator('curator/stamps/tartu-ee');

  await pressControl('radio', 'Plum');
  await pressButton('Upload artwork');
  await pressButton('Save');

  await waitForDocuments('cityStamps', { 'design.label': 'Tartu' }, [
    {
      design: { ink: 'plum' },
      artworkUrl: expect.stringMatching(MEDIA_URL_PATTERN),
    },
  ]);
});

it('leads from the stamp of an unknown city to the list of stamps', async () => {
  await launchAsCurator('curator/stamps/unknown');
  await screen.findByText('We do not know this city');

  await pressButton('Choose a city');

  expect(
    await screen.findByText('Design a stamp or upload artwork'),
  ).toBeOnTheScreen();
});

it("marks a public recipe as a champion's", async () => {
  const recipe = await storeDocument(
    'recipes',
    buildRecipeBy(await storeUser(), { visibility: 'public' }),
  );
  await launchAsCurator(`recipe/${recipe.id}`);

  await pressControl('switch', 'Champion’s recipe');

  await waitForDocuments('recipes', { title: recipe.title }, [
    { authorType: 'champion' },
  ]);
});
