import { getLastArgument } from '../../support/mockNativeLibraries';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// The module reads the platform when it loads.
jest.replaceProperty(Platform, 'OS', 'android');
const { NativeMapView } = require('../../../src/services/native/NativeMapView');

const VIEWPORT = { lat: 50, lon: 14, latDelta: 1, lonDelta: 2 };
const REGION = {
  latitude: 50,
  longitude: 14,
  latitudeDelta: 1,
  longitudeDelta: 2,
};

function renderMap(markers = [], userPosition = null) {
  const props = {
    ref: createRef(),
    onViewportChange: jest.fn(),
    onTileError: jest.fn(),
  };
  render(
    <NativeMapView
      {...props}
      initialViewport={VIEWPORT}
      insets={{ top: 0, bottom: 0 }}
      markers={markers}
      userPosition={userPosition}
    />,
  );
  return props;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a positive width across the antimeridian', () => {
  const { onViewportChange } = renderMap();

  getLastArgument(MapView).onRegionChangeComplete({
    ...REGION,
    longitude: 180,
    longitudeDelta: -358,
  });

  expect(onViewportChange).toHaveBeenCalledWith({ ...VIEWPORT, lon: 180 });
});

it('moves to a viewport that was requested before the map was ready', () => {
  const { ref } = renderMap();
  act(() => ref.current.showViewport(VIEWPORT));
  const animateToRegion = jest.fn();
  getLastArgument(MapView).ref.current = { animateToRegion };

  act(() => getLastArgument(MapView).onMapReady());

  expect(animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

it.each([
  ['onMapReady', 1],
  ['onMapLoaded', 0],
])('after only %s, reports %i tile errors on timeout', (event, expected) => {
  const { onTileError } = renderMap();
  act(() => getLastArgument(MapView)[event]());

  act(() => jest.runOnlyPendingTimers());

  expect(onTileError).toHaveBeenCalledTimes(expected);
});

it('stops rasterizing a marker once it is drawn', () => {
  renderMap([{ key: 'pin', lat: 50, lon: 14 }]);

  act(() => jest.runOnlyPendingTimers());

  expect(getLastArgument(Marker).tracksViewChanges).toBe(false);
});

it('reports no tile error after the map is unmounted', () => {
  const { onTileError } = renderMap();
  screen.unmount();

  act(() => jest.runOnlyPendingTimers());

  expect(onTileError).not.toHaveBeenCalled();
});

it('passes on a marker press', () => {
  const onPress = jest.fn();
  renderMap([{ key: 'pin', lat: 50, lon: 14, onPress }]);

  getLastArgument(Marker).onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

// The position is null without the permission, and Apple Maps would otherwise ask for it.
it.each([
  [null, false],
  [{ lat: 50, lon: 14 }, true],
])(
  'with the position %j, sets showsUserLocation to %s',
  (position, expected) => {
    renderMap([], position);

    expect(getLastArgument(MapView).showsUserLocation).toBe(expected);
  },
);
