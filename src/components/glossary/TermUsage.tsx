import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import type { Resource } from '../../hooks/data/resource';
import { useTermUsage } from '../../hooks/glossary/useTermUsage';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { BeanListItem } from '../beans/BeanListItem';
import { RecipeListItem } from '../recipes/RecipeListItem';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';

/** Reports a failure in a banner, because the article above is readable without `catalog`. */
function CatalogPlaceholder({
  catalog: { errorReason, refresh },
}: {
  catalog: Resource<unknown>;
}) {
  const getErrorMessage = useErrorMessage();
  if (errorReason === undefined) {
    return <ListSkeleton rowCount={2} />;
  }
  return errorReason === 'offline' ? (
    <OfflineBanner />
  ) : (
    <ErrorBanner message={getErrorMessage(errorReason)} onRetry={refresh} />
  );
}

export function TermUsage({ entry }: { entry: GlossaryEntry }) {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  const { beans, scores, recipes } = useTermUsage(entry);
  const catalog = useBeanCatalog().resource;

  return (
    <>
      {!catalog.data && <CatalogPlaceholder catalog={catalog} />}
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
