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
