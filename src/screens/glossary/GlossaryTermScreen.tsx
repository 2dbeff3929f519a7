import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ArticleBody } from '../../components/glossary/ArticleBody';
import { EditTermButton } from '../../components/glossary/EditTermButton';
import { EntryHero } from '../../components/glossary/EntryHero';
import { TermChips } from '../../components/glossary/TermChips';
import { TermUsage } from '../../components/glossary/TermUsage';
import { ResourceView } from '../../components/shell/ResourceView';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import type { ScreenProps } from '../../navigation/types';

export function GlossaryTermScreen({ route }: ScreenProps<'GlossaryTerm'>) {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  const { entriesBySlug, listEntries, curatedTerms } = useGlossary();
  const entry = entriesBySlug.get(route.params.slug);

  if (!entry) {
    return (
      <Screen header={<ScreenHeader />}>
        <ResourceView resource={curatedTerms} skeleton={<DetailSkeleton />}>
          {() => (
            <EmptyState
              illustration="glossary"
              title={t('missing')}
              action={{
                label: t('browse'),
                onPress: () => navigation.dispatch(StackActions.popTo('Edu')),
              }}
            />
          )}
        </ResourceView>
      </Screen>
    );
  }

  return (
    <Screen
      gap="xl"
      header={
        <ScreenHeader
          title={entry.title}
          actions={<EditTermButton slug={entry.slug} />}
        />
      }
      hero={<EntryHero entry={entry} />}
    >
      <ArticleBody body={entry.body} />
      <TermChips
        title={t('related')}
        entries={listEntries(entry.relatedSlugs)}
        onSelect={slug =>
          navigation.dispatch(StackActions.push('GlossaryTerm', { slug }))
        }
      />
      <TermUsage entry={entry} />
    </Screen>
  );
}
