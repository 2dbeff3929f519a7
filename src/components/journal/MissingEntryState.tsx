import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Journal } from '../../hooks/journal/useJournal';
import { DetailSkeleton } from '../ui/DetailSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { JournalStateView } from './JournalStateView';

/** Shown while a linked entry is loading, and when it does not exist. */
export function MissingEntryState({ journal }: { journal: Journal }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <JournalStateView
        resource={journal.resource}
        skeleton={<DetailSkeleton />}
      >
        <EmptyState
          illustration="search"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{
            label: t('detail.openJournal'),
            onPress: () =>
              navigation.navigate('Journal', undefined, { pop: true }),
          }}
        />
      </JournalStateView>
    </Screen>
  );
}
