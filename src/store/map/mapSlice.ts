import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { City } from '../../../domain/map/types';

export type MapCity = Pick<City, 'slug' | 'name' | 'lat' | 'lon'>;

interface MapState {
  /** The city that this phone's map showed last. */
  lastCity: MapCity | null;
}

const initialState: MapState = { lastCity: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    cityShown(
      state,
      { payload: { slug, name, lat, lon } }: PayloadAction<MapCity>,
    ) {
      state.lastCity = { slug, name, lat, lon };
    },
  },
  selectors: { selectLastCity: state => state.lastCity },
});

export const { cityShown } = mapSlice.actions;
export const { selectLastCity } = mapSlice.selectors;
