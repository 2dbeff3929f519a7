import { HOURS, defineCityVenues } from './defineCityVenues';

export const WARSAW_VENUES = defineCityVenues(
  { city: 'Warsaw', citySlug: 'warsaw-pl', timeZone: 'Europe/Warsaw' },
  [
    {
      id: 'wisla-roasters',
      name: 'Wisła Roasters',
      address: 'Ząbkowska 18, Praga',
      lat: 52.2534,
      lon: 21.0412,
      attributes: ['work', 'dog'],
      kind: 'roaster',
      openingHours: HOURS.closedSunday,
      website: 'https://wislaroasters.example',
    },
    {
      id: 'syrenka',
      name: 'Syrenka',
      address: 'Dobra 42, Powiśle',
      lat: 52.2401,
      lon: 21.0264,
      attributes: ['dog', 'outdoor'],
    },
    {
      id: 'zolty-czajnik',
      name: 'Żółty Czajnik',
      address: 'Hoża 39, Śródmieście',
      lat: 52.2256,
      lon: 21.0141,
      attributes: ['work'],
      brewMethods: ['espresso', 'aeropress', 'chemex'],
      openingHours: HOURS.extended,
    },
    {
      id: 'przelew',
      name: 'Przelew',
      address: 'Próżna 10, Śródmieście',
      lat: 52.2362,
      lon: 21.0056,
      attributes: ['work', 'outdoor'],
      brewMethods: ['v60', 'kalita', 'batchBrew'],
    },
    {
      id: 'neon-i-ziarno',
      name: 'Neon i Ziarno',
      address: 'Mokotowska 23, Śródmieście',
      lat: 52.2198,
      lon: 21.0186,
      attributes: ['dog'],
      openingHours: HOURS.lateWeekend,
    },
  ],
);
