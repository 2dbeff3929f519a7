import { useTranslation } from 'react-i18next';
import type { TasteProfile } from '../../../domain/matching/types';
import { useSetTasteProfileOn } from '../../hooks/matching/useSetTasteProfileOn';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { AnswerList } from './AnswerList';
import { LearnedPreferencesCard } from './LearnedPreferencesCard';
import { TasteOverviewCard } from './TasteOverviewCard';

interface TasteProfileHeaderProps {
  profile: TasteProfile;
  isOn: boolean;
  ratingCount: number;
}

/** The profile editor's content above its list of ratings. */
export function TasteProfileHeader({
  profile,
  isOn,
  ratingCount,
}: TasteProfileHeaderProps) {
  const { t } = useTranslation('matching');
  const setTasteProfileOn = useSetTasteProfileOn();

  return (
    <Stack>
      <OfflineBanner />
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
      <AnswerList answers={profile} />
      {ratingCount > 0 && (
        <SectionHeader
          title={t('profile.ratings')}
          detail={String(ratingCount)}
        />
      )}
    </Stack>
  );
}
