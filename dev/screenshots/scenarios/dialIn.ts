import type { Scenario, ScenarioActions } from '../scenario';

const path = 'dial-in';
const login = 'regular-drinker';

async function selectBean(
  { pressText, fillField, t }: ScenarioActions,
  beanName: string,
): Promise<void> {
  await pressText(t('journal:editor.chooseBean'));
  await fillField(t('beans:searchBeans'), 'espresso');
  await pressText(beanName);
}

export const scenarios: Scenario[] = [
  { name: 'dial-in-first-shot', path },
  {
    name: 'dial-in-invalid',
    path,
    async steps({ pressText, t }) {
      await pressText(t('dialIn:tastes.sour'));
      await pressText(t('dialIn:submit'));
    },
  },
  { name: 'dial-in-offline', path, login, height: 1200, connection: 'offline' },
  {
    name: 'dial-in-uneven',
    path,
    login,
    steps: actions => selectBean(actions, 'Praga Espresso'),
  },
  {
    name: 'dial-in-balanced',
    path,
    login,
    height: 1500,
    steps: actions => selectBean(actions, 'Weir Espresso'),
  },
];
