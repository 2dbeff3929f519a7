import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { toScorableBean } from '../../../domain/beans/toScorableBean';
import type { AnyBean } from '../../../domain/beans/types';
import { useBeanMatch } from '../../hooks/matching/useBeanMatch';
import { useTasteProfile } from '../../hooks/matching/useTasteProfile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { EstimateNote } from './EstimateNote';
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
      <Card>
        <EmptyState
          illustration="beans"
          title={t('match.unscoredTitle')}
          message={t('match.unscored')}
          action={{
            label: t('match.addDetails'),
            icon: Pencil,
            onPress: () =>
              navigation.navigate('PersonalBeanEditor', { beanId: bean.id }),
          }}
          isCompact
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="titleLarge" role="heading">
        {t('match.inTheCup')}
      </AppText>
      <IntensityBars values={scorableBean} />
      <EstimateNote bean={bean} />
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
