import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../domain/recipes/types';
import { useChampionMark } from '../../hooks/curation/useChampionMark';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

/** Renders nothing unless a curator is viewing a published recipe. */
export function ChampionSwitch({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation('curation');
  const { canMark, markAction } = useChampionMark(recipe);

  return (
    canMark && (
      <ListGroup>
        <SwitchRow
          icon={Trophy}
          title={t('champion.title')}
          subtitle={t('champion.hint')}
          value={recipe.authorType === 'champion'}
          isDisabled={markAction.isRunning}
          onChange={markAction.run}
        />
      </ListGroup>
    )
  );
}
