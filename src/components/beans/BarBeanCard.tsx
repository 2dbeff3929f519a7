import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AnyBean } from '../../../domain/beans/types';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useBeanScores } from '../../hooks/matching/useBeanScores';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { ScoreRing } from '../ui/ScoreRing';
import { Stack } from '../ui/Stack';
import { BeanArtwork } from './BeanArtwork';

interface BarBeanCardProps {
  bean: AnyBean;
  /** How the venue brews it. */
  method: BrewMethod;
  onPress: () => void;
}

/** A bean with the user's score, for a horizontal bar list. */
export function BarBeanCard({ bean, method, onPress }: BarBeanCardProps) {
  const { t } = useTranslation('brewing');
  const { getOriginName } = useBeanLabels();
  const score = useBeanScores().get(bean.id);

  return (
    <Card padding="md" gap="sm" onPress={onPress} style={styles.card}>
      <Row align="flex-start" justify="space-between">
        <BeanArtwork bean={bean} width={56} />
        {score !== undefined && <ScoreRing score={score} size={42} />}
      </Row>
      <Stack gap="xxs">
        <AppText variant="labelLarge" numberOfLines={2}>
          {bean.name}
        </AppText>
        <AppText variant="bodySmall" isMuted>
          {joinDetails(
            bean.origin && getOriginName(bean.origin),
            t(`methods.${method}`),
          )}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: 160 } });
