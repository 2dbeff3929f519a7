import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useRatingActions } from '../../hooks/matching/useRatingActions';
import { useAction } from '../../hooks/useAction';
import type { RatingWithBean } from '../../store/matching/selectors';
import { BeanArtwork } from '../beans/BeanArtwork';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { StarRatingInput } from '../ui/StarRatingInput';
import { SPACING } from '../../theme/metrics';

export function RatingRow({
  rating: { bean, score, isPending },
}: {
  rating: RatingWithBean;
}) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { describeBean } = useBeanLabels();
  const { saveRating, removeRating } = useRatingActions();
  const saveAction = useAction((newScore: number) =>
    saveRating(bean, newScore),
  );
  const removeAction = useAction(() => removeRating(bean, score));

  return (
    <Card padding="xs">
      <View style={styles.content}>
        <ListRow
          title={bean.name}
          subtitle={describeBean(bean)}
          leading={<BeanArtwork bean={bean} width={36} />}
          trailing={isPending && !isOnline && <PendingMark isCompact />}
          onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
        />
        <Row gap="none" justify="space-between">
          <StarRatingInput
            label={t('rating.label', { beanName: bean.name })}
            value={score}
            onChange={saveAction.run}
            size={26}
          />
          <IconButton
            icon={Trash}
            label={t('rating.removeOf', { beanName: bean.name })}
            variant="text"
            size={32}
            onPress={removeAction.run}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm },
});
