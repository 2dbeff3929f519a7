import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import { useTermUsage } from '../../hooks/glossary/useTermUsage';
import { BeanListItem } from '../beans/BeanListItem';
import { RecipeListItem } from '../recipes/RecipeListItem';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';

export function TermUsage({ entry }: { entry: GlossaryEntry }) {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  const { beans, scores, recipes } = useTermUsage(entry);
  const catalog = useBeanCatalog().resource;

  return (
    <>
      {!catalog.data && (
        <Stack gap="sm">
          <SectionHeader title={t('beans')} />
          {catalog.errorReason === undefined ? (
            <ListSkeleton rowCount={2} />
          ) : (
            <ReadErrorBanner resource={catalog} />
          )}
        </Stack>
      )}
      {catalog.data && beans.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('beans')} />
          {beans.map(bean => (
            <BeanListItem
              key={bean.id}
              bean={bean}
              score={scores.get(bean.id)}
              onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
            />
          ))}
        </Stack>
      )}
      {recipes.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('recipes')} />
          {recipes.map(recipe => (
            <RecipeListItem key={recipe.id} recipe={recipe} />
          ))}
        </Stack>
      )}
    </>
  );
}
