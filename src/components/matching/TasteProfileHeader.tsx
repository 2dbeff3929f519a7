import { useTranslation } from 'react-i18next';
import type { TasteProfile } from '../../../domain/matching/types';
import { useSetTasteProfileOn } from '../../hooks/matching/useSetTasteProfileOn';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { AnswerCards } from './AnswerCards';
import { LearnedPreferencesCard } from './LearnedPreferencesCard';
import { TasteOverviewCard } from './TasteOverviewCard';

interface TasteProfileHeaderProps {
  profile: TasteProfile;
  ratingCount: number;
}

/** The profile editor's content above its list of ratings. */
export function TasteProfileHeader({
  profile,
  ratingCount,
}: TasteProfileHeaderProps) {
  const { t } = useTranslation('matching');
  const { isOn, resource } = useTasteProfile();
  const setTasteProfileOn = useSetTasteProfileOn();

  return (
    <Stack>
      <ReadErrorBanner resource={resource} />
      <TasteOverviewCard answers={profile} />
      <ListGroup>
        <SwitchRow
          title={t('profile.switch')}
          subtitle={t('profile.switchHint')}
          value={isOn}
          onChange={setTasteProfileOn}
        />
      </ListGroup>
      <SectionHeader title={t('profile.learned')} />
      <LearnedPreferencesCard weights={profile.learnedWeights} />
      <SectionHeader title={t('profile.answers')} />
      <AnswerCards answers={profile} />
      {ratingCount > 0 && (
        <SectionHeader
          title={t('profile.ratings')}
          detail={String(ratingCount)}
        />
      )}
    </Stack>
  );
}
