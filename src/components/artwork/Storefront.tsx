import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickByHash } from '../../../domain/shared/hashText';
import type { VenueAttributes, VenueKind } from '../../../domain/venues/types';
import { useAppTheme } from '../../theme/useAppTheme';
import { ArtworkCanvas } from './ArtworkCanvas';
import { CAFE_FACADES } from './storefronts/cafeFacades';
import { ROASTERY_FACADES } from './storefronts/roasteryFacades';
import {
  CafeInterior,
  RoasteryInterior,
  WorkspaceInterior,
} from './storefronts/shopWindows';
import { STOREFRONT_PALETTES } from './storefronts/storefrontPalettes';
import {
  Chalkboard,
  CoffeeSacks,
  OutdoorTable,
  PottedShrub,
  SittingDog,
  StreetBackdrop,
} from './storefronts/streetDrawings';

const FACADES = { cafe: CAFE_FACADES, roaster: ROASTERY_FACADES };
const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 230;
const BUILDING_CROP_WIDTH = 236;
const STREET_CROP_WIDTH = 376;
const MAX_THUMBNAIL_ASPECT_RATIO = 1.1;

interface StorefrontProps {
  /** Selects the façade and the palette. */
  venueId: string;
  kind: VenueKind;
  attributes: VenueAttributes;
  width: number;
  height: number;
  borderRadius?: number;
}

/** Frames the building for a square and the street for a wider `aspectRatio`, anchored at the pavement. */
function getViewBox(aspectRatio: number): string {
  const minWidth =
    aspectRatio > MAX_THUMBNAIL_ASPECT_RATIO
      ? STREET_CROP_WIDTH
      : BUILDING_CROP_WIDTH;
  const width = Math.max(minWidth, SCENE_HEIGHT * aspectRatio);
  const height = width / aspectRatio;
  return `${(SCENE_WIDTH - width) / 2} ${SCENE_HEIGHT - height} ${width} ${height}`;
}

function getInterior(kind: VenueKind, attributes: VenueAttributes) {
  if (kind === 'roaster') {
    return RoasteryInterior;
  }
  return attributes.work ? WorkspaceInterior : CafeInterior;
}

function StorefrontView({
  venueId,
  kind,
  attributes,
  width,
  height,
  borderRadius,
}: StorefrontProps) {
  const { isDark } = useAppTheme();
  const palette = pickByHash(STOREFRONT_PALETTES, `${venueId}:palette`);
  const Facade = pickByHash(FACADES[kind], `${venueId}:facade`);
  const Interior = getInterior(kind, attributes);

  return (
    <View style={[styles.frame, { width, height, borderRadius }]}>
      <ArtworkCanvas
        width={width}
        height={height}
        viewBox={getViewBox(width / height)}
      >
        <StreetBackdrop skyColor={palette.sky} isDusk={isDark} />
        <Facade {...palette} interior={<Interior accent={palette.accent} />} />
        {kind === 'roaster' ? <CoffeeSacks /> : <PottedShrub />}
        {attributes.outdoor ? (
          <OutdoorTable accent={palette.accent} />
        ) : (
          <Chalkboard />
        )}
        {attributes.dog && <SittingDog />}
      </ArtworkCanvas>
    </View>
  );
}

export const Storefront = memo(StorefrontView, isEqual);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
