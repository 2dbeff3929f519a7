import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SHOT_TASTES,
  type NumberedAttempt,
} from '../../../domain/dialIn/types';
import { useAttemptWrites } from '../../hooks/dialIn/useAttemptWrites';
import { useShotLabels } from '../../hooks/dialIn/useShotLabels';
import { useAppTheme } from '../../theme/useAppTheme';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Tag } from '../ui/Tag';
import { SHOT_CHART } from './layOutShotChart';
import { ShotChart } from './ShotChart';
import { ShotRow } from './ShotRow';
import { TASTE_TONES } from './tasteTones';

/** The chart and the list of `attempts`, which are oldest first. */
export function ShotHistory({ attempts }: { attempts: NumberedAttempt[] }) {
  const { t } = useTranslation('dialIn');
  const { tones } = useAppTheme();
  const { formatAmounts } = useShotLabels();
  const { deleteAttempt } = useAttemptWrites();
  const latestAttempt = attempts.at(-1);

  if (!latestAttempt) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('chart.title')} />
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('chart.summary', {
            count: attempts.length,
            latestShot: formatAmounts(latestAttempt),
          })}
          style={styles.chart}
        >
          <ShotChart attempts={attempts} />
        </View>
        <Row gap="xs" isWrapping>
          <Tag label={t('chart.target')} tone="tertiary" />
          {SHOT_TASTES.map(taste => (
            <Tag
              key={taste}
              label={t(`tastes.${taste}`)}
              dotColor={tones[TASTE_TONES[taste]].solid}
            />
          ))}
        </Row>
      </Card>
      <ListGroup>
        {attempts
          .map(attempt => (
            <ShotRow
              key={attempt.id}
              attempt={attempt}
              onDelete={deleteAttempt}
            />
          ))
          .reverse()}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', aspectRatio: SHOT_CHART.width / SHOT_CHART.height },
});
