import { clamp } from 'es-toolkit';
import { degreesToRadians, wrapLongitude } from 'geofire-common';
import type { Viewport } from '../../../domain/map/types';
import { computeLongitudeOffset } from '../../../domain/map/viewport';
import type { Coordinates } from '../../../domain/shared/coordinates';

const MAX_LATITUDE = 85;
const MIN_SCALE = 2;
const MAX_SCALE = 1e6;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A Web Mercator camera. `scale` is in points per degree of longitude. */
export interface Camera extends Coordinates {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

function projectLatitude(lat: number): number {
  const radians = degreesToRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return Math.asinh(Math.tan(radians)) * DEGREES_PER_RADIAN;
}

function unprojectLatitude(northing: number): number {
  return Math.atan(Math.sinh(degreesToRadians(northing))) * DEGREES_PER_RADIAN;
}

/** Returns the offset in points from the camera's centre to `coordinates`. */
export function projectCoordinates(
  camera: Camera,
  { lat, lon }: Coordinates,
): Point {
  return {
    x: computeLongitudeOffset(camera.lon, lon) * camera.scale,
    y: (projectLatitude(camera.lat) - projectLatitude(lat)) * camera.scale,
  };
}

export function panCamera({ lat, lon, scale }: Camera, offset: Point): Camera {
  return {
    lat: unprojectLatitude(projectLatitude(lat) - offset.y / scale),
    lon: wrapLongitude(lon + offset.x / scale),
    scale,
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return {
    ...camera,
    scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE),
  };
}

export function fitCamera(
  { lat, lon, latDelta, lonDelta }: Viewport,
  { width, height }: Size,
): Camera {
  const northingDelta =
    projectLatitude(lat + latDelta / 2) - projectLatitude(lat - latDelta / 2);
  return zoomCamera(
    { lat, lon, scale: 1 },
    Math.min(width / lonDelta, height / northingDelta),
  );
}

export function getCameraViewport(
  camera: Camera,
  { width, height }: Size,
): Viewport {
  const north = panCamera(camera, { x: 0, y: -height / 2 }).lat;
  const south = panCamera(camera, { x: 0, y: height / 2 }).lat;
  return {
    lat: (north + south) / 2,
    lon: camera.lon,
    latDelta: north - south,
    lonDelta: width / camera.scale,
  };
}
