import { HOURS, defineCityVenues } from './defineCityVenues';

export const LISBON_VENUES = defineCityVenues(
  { city: 'Lisbon', citySlug: 'lisbon-pt', timeZone: 'Europe/Lisbon' },
  [
    {
      id: 'sete-colinas',
      name: 'Sete Colinas',
      address: 'Rua da Boavista 72, Cais do Sodré',
      lat: 38.7088,
      lon: -9.1493,
      attributes: ['work', 'outdoor'],
      kind: 'roaster',
      website: 'https://setecolinas.example',
    },
    {
      id: 'azulejo',
      name: 'Azulejo',
      address: 'Rua dos Remédios 33, Alfama',
      lat: 38.7119,
      lon: -9.1272,
      attributes: ['outdoor'],
      openingHours: HOURS.split,
    },
    {
      id: 'miradouro-coffee',
      name: 'Miradouro Coffee',
      address: 'Calçada da Graça 16, Graça',
      lat: 38.7168,
      lon: -9.1314,
      attributes: ['dog', 'outdoor'],
      brewMethods: ['espresso', 'aeropress', 'coldBrew'],
      openingHours: HOURS.lateWeekend,
    },
    {
      id: 'andorinha',
      name: 'Andorinha',
      address: 'Rua da Rosa 140, Bairro Alto',
      lat: 38.7139,
      lon: -9.1458,
      attributes: ['work', 'dog'],
    },
  ],
);
