import type { Scenario } from '../scenario';

const login = 'curator';

export const scenarios: Scenario[] = [
  { name: 'curation-home', login, path: 'curator' },
  { name: 'curation-loading', login, path: 'curator', connection: 'stalled' },
  { name: 'curation-error', login, path: 'curator', connection: 'failing' },
  {
    name: 'curation-offline',
    login,
    path: 'curator/claims',
    steps: ({ setConnection }) => setConnection('offline'),
  },
  { name: 'curation-no-access', login: 'new-drinker', path: 'curator' },
  { name: 'curation-submissions', login, path: 'curator/submissions' },
  {
    name: 'curation-vetting',
    login,
    path: 'curator/venues/lantern-coffee/listing',
  },
  {
    name: 'curation-pin',
    login,
    path: 'curator/venues/lantern-coffee/listing',
    steps: ({ pressText, t }) => pressText(t('curation:venues.movePin')),
  },
  {
    name: 'curation-claims-empty',
    login,
    path: 'curator/claims',
    seedSteps: [],
  },
  { name: 'curation-claims', login, path: 'curator/claims' },
  {
    name: 'curation-reason',
    login,
    path: 'curator/claims',
    steps: ({ pressText, t }) => pressText(t('curation:reject')),
  },
  { name: 'curation-edits', login, path: 'curator/edits', height: 1750 },
  { name: 'curation-listed', login, path: 'curator/venues' },
  {
    name: 'curation-venue-unclaimed',
    login,
    path: 'curator/venues/little-owl',
  },
  { name: 'curation-venue-owned', login, path: 'curator/venues/lantern-room' },
  { name: 'curation-stamps', login, path: 'curator/stamps' },
  { name: 'curation-stamp-editor', login, path: 'curator/stamps/prague-cz' },
  {
    name: 'curation-stamp-picture',
    login,
    path: 'curator/stamps/prague-cz',
    steps: ({ pressText, t }) => pressText(t('curation:stamps.landmark')),
  },
  {
    name: 'curation-stamp-artwork',
    login,
    path: 'curator/stamps/prague-cz',
    steps: ({ pressText, t }) => pressText(t('curation:stamps.upload')),
  },
  { name: 'curation-festivals', login, path: 'curator/festivals' },
  {
    name: 'curation-festival-editor',
    login,
    path: 'curator/festivals',
    steps: ({ pressText }) => pressText('Prague Filter Days'),
  },
  {
    name: 'curation-venue-close',
    login,
    path: 'curator/venues/little-owl',
    steps: ({ pressText, t }) => pressText(t('curation:listed.close')),
  },
  { name: 'curation-stamp-missing', login, path: 'curator/stamps/unknown' },
];
