import { screen } from '@testing-library/react-native';
import { createDeviceAt } from '../support/createDeviceAt';
import { launchApp } from '../support/launchApp';
import { createMapVenue } from '../support/mapFactories';
import { pickRandomCoordinates } from '../support/venueBuilders';

it('does not show a submitted venue on the map of a fresh install', async () => {
  const { lat, lon } = pickRandomCoordinates();
  await createMapVenue({
    name: 'Submitted Café',
    status: 'submitted',
    lat,
    lon,
  });
  await createMapVenue({ name: 'Vetted Café', lat: lat + 0.004, lon });

  await launchApp({ device: createDeviceAt({ lat, lon }) });

  expect(
    await screen.findByRole('button', { name: 'Café · Vetted Café' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('List · 1')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Submitted Café/ }),
  ).not.toBeOnTheScreen();
});
