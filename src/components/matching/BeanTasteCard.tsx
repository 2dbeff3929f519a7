import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { toScorableBean } from '../../../domain/beans/toScorableBean';
import type { AnyBean } from '../../../domain/beans/types';
import { useBeanMatch } from '../../hooks/matching/useBeanMatch';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IntensityBars } from './IntensityBars';
import { MatchCard } from './MatchCard';

/** The bean's match or, without an active profile, its axes alone. */
export function BeanTasteCard({ bean }: { bean: AnyBean }) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { isOn, resource } = useTasteProfile();
  const match = useBeanMatch(isOn ? bean : null);
  const scorableBean = toScorableBean(bean);

  if (match) {
    return <MatchCard match={match} />;
  }
  if (!scorableBean) {
    return (
      <Banner tone="secondary" icon={Sparkles} message={t('match.unscored')} />
    );
  }
  return (
    <Card>
      <AppText variant="titleLarge" role="heading">
        {t('match.inTheCup')}
      </AppText>
      <IntensityBars values={scorableBean} />
      {resource.data === null && (
        <Button
          label={t('match.getScore')}
          icon={Sparkles}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('Questionnaire')}
        />
      )}
    </Card>
  );
}
