import type { Journal } from '../../../hooks/journal/useJournal';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { ReadErrorBanner } from '../../shell/ReadErrorBanner';
import { StreakHero } from '../streak/StreakHero';
import { StreakSkeleton } from '../streak/StreakSkeleton';
import { JournalErrorCard } from './JournalErrorCard';

interface StreakSectionProps {
  journal: Journal;
  streak: StreakStatus;
}

/** The Brew tab's hero card, with its loading and error states. */
export function StreakSection({
  journal: { isGuest, entries, resource },
  streak,
}: StreakSectionProps) {
  if (isGuest || resource.data) {
    return (
      <>
        <ReadErrorBanner resource={resource} />
        <StreakHero streak={streak} latestEntry={entries[0]} />
      </>
    );
  }
  if (resource.errorReason) {
    return (
      <JournalErrorCard
        errorReason={resource.errorReason}
        onRetry={resource.refresh}
      />
    );
  }
  return <StreakSkeleton />;
}
