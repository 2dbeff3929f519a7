import type { Visit } from '../../../domain/checkIn/types';
import type { Stamp } from '../../../domain/passport/types';
import type { SyncedCollection } from '../sync/partitions';

export const STAMPS: SyncedCollection<Stamp> = {
  name: 'stamps',
  isPrivate: true,
};

export const VISITS: SyncedCollection<Visit> = {
  name: 'visits',
  isPrivate: true,
  getGroupName: visit => String(new Date(visit.createdAt).getUTCFullYear()),
};
