import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { deviceSlice } from './device/deviceSlice';
import { featureSlices } from './featureSlices';
import { syncSlice } from './sync/syncSlice';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

export const rootReducer = combineSlices(
  baseApi,
  deviceSlice,
  syncSlice,
  writeQueueSlice,
  ...featureSlices,
);
