import type { Scenario } from '../scenario';

const login = 'regular-drinker';
const path = 'not-saved';
const refusedWrites = [
  {
    title: 'Guji Hambela, V60',
    text: 'Two clicks finer than yesterday. Peach and jasmine, and much sweeter as it cooled.',
  },
  { title: 'Saturday cupping' },
  {
    title: 'Your post',
    text: 'Is the Kenyan on batch brew this week, or only as a pour-over?',
  },
];

export const scenarios: Scenario[] = [
  { name: 'shell-recovery', isStorageReadable: false },
  { name: 'shell-not-saved', path, login, refusedWrites },
  { name: 'shell-not-saved-empty', path, login },
  {
    name: 'shell-not-saved-remove',
    path,
    login,
    refusedWrites,
    steps: ({ pressText, t }) =>
      pressText(new RegExp(`^${t('common:remove')}.*Your post`)),
  },
  { name: 'shell-not-saved-profile', path: 'profile', login, refusedWrites },
];
