import { screen } from '@testing-library/react-native';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { createDeviceAt } from '../../support/createDeviceAt';
import { pressButton, setAppState } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createMapVenue } from '../../support/mapFactories';

it('lists the venue after a denied location is allowed in Settings', async () => {
  const venue = await createMapVenue();
  const device = createDeviceAt(venue);
  device.permissions.statuses.location = 'denied';
  await launchApp({ device, path: 'rate' });
  await screen.findByText('Peaberry needs your location');

  await pressButton('Open Settings');
  await setAppState('background');
  device.permissions.statuses.location = 'granted';
  await setAppState('active');

  expect(device.permissions.openSettingsCount).toBe(1);
  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

it('reports a missing position, and lists the venue after Retry', async () => {
  const venue = await createMapVenue();
  const device = createDeviceAt(venue);
  device.location.setPosition(null);
  await launchApp({ device, path: 'rate' });
  await screen.findByText('We could not find you');

  device.location.setPosition(offsetPosition(venue));
  await pressButton('Retry');

  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

it('warns when every venue is out of check-in range', async () => {
  const venue = await createMapVenue();
  const device = createDeviceAt(offsetPosition(venue, { northMeters: 400 }));

  await launchApp({ device, path: 'rate' });

  expect(
    await screen.findByText('You need to be at the venue'),
  ).toBeOnTheScreen();
});
