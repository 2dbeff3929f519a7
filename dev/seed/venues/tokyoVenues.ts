import { HOURS, defineCityVenues } from './defineCityVenues';

export const TOKYO_VENUES = defineCityVenues(
  { city: 'Tokyo', citySlug: 'tokyo-jp', timeZone: 'Asia/Tokyo' },
  [
    {
      id: 'kumo-roastery',
      name: 'Kumo Roastery',
      address: '1-14-6 Tomigaya, Shibuya',
      lat: 35.6668,
      lon: 139.6921,
      kind: 'roaster',
      brewMethods: ['espresso', 'v60', 'kalita'],
      website: 'https://kumoroastery.example',
    },
    {
      id: 'kissa-tsuki',
      name: '喫茶 月あかり',
      address: '3-8-2 Shinjuku, Shinjuku',
      lat: 35.6908,
      lon: 139.7064,
      brewMethods: ['siphon', 'v60', 'coldBrew'],
      openingHours: HOURS.lateWeekend,
    },
    {
      id: 'komorebi-coffee',
      name: 'Komorebi Coffee',
      address: '4-21-9 Jingūmae, Shibuya',
      lat: 35.6688,
      lon: 139.7102,
      attributes: ['dog', 'outdoor'],
      openingHours: HOURS.extended,
    },
    {
      id: 'platform-nine',
      name: 'Platform Nine',
      address: '1-35-4 Yoyogi, Shibuya',
      lat: 35.6829,
      lon: 139.7012,
      attributes: ['work'],
    },
  ],
);
