import countries from './countries.json';

export const resources = { countries };
