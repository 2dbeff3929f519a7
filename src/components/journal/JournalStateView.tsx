import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import type { Resource } from '../../hooks/data/resource';
import { useJournalNavigation } from '../../hooks/journal/useJournalNavigation';
import type { JournalEntry } from '../../store/journal/brewEntries';
import { GuestState } from '../shell/GuestState';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';

interface JournalStateViewProps {
  resource: Resource<JournalEntry[]>;
  skeleton: ReactNode;
  /** Selects the illustration and title of the empty state. */
  subject?: 'journal' | 'insights';
  children: ReactNode;
}

/** Renders `children` for a journal with entries, and otherwise its guest, loading, error or empty state. */
export function JournalStateView({
  resource,
  skeleton,
  subject = 'journal',
  children,
}: JournalStateViewProps) {
  const { t } = useTranslation('journal');
  const { startBrew } = useJournalNavigation();
  const userId = useUserId();
  if (userId === null) {
    return (
      <GuestState
        illustration={subject}
        title={t('list.guestTitle')}
        message={t('list.guestMessage')}
      />
    );
  }
  const emptyState = (
    <EmptyState
      illustration={subject}
      title={
        subject === 'journal' ? t('list.emptyTitle') : t('insights.emptyTitle')
      }
      message={t('list.emptyMessage')}
      action={{ label: t('logBrew'), icon: Plus, onPress: startBrew }}
    />
  );
  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {entries => (entries.length > 0 ? children : emptyState)}
    </ResourceView>
  );
}
