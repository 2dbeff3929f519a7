import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../../domain/beans/types';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useBeanCatalog } from '../../../hooks/beans/useBeanCatalog';
import { useBeanRating } from '../../../hooks/matching/useBeanRating';
import { useBeanScores } from '../../../hooks/matching/useBeanScores';
import { useRateBean } from '../../../hooks/matching/useRateBean';
import { useAction } from '../../../hooks/useAction';
import { BeanListItem } from '../../beans/BeanListItem';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { StarRatingInput } from '../../ui/StarRatingInput';

/** Links to the entry's bean, and offers to rate it until it has a rating. */
export function BrewBeanSection({ beanId }: { beanId: string }) {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const bean = useBeanCatalog().beansById.get(beanId);
  const score = useBeanScores().get(beanId);
  const isUnrated = useBeanRating(beanId) === null;
  const rateBean = useRateBean();
  const rateAction = useAction(async (ratedBean: AnyBean, rating: number) => {
    await rateBean(ratedBean, rating);
    showSnackbar({ message: t('common:saved') });
  });
  if (!bean) {
    return null;
  }
  return (
    <>
      <BeanListItem
        bean={bean}
        score={score}
        onPress={() => navigation.navigate('Bean', { beanId })}
      />
      {isUnrated && (
        <Card tone="secondary" gap="xs">
          <AppText variant="titleMedium">{t('detail.beanRatingTitle')}</AppText>
          <AppText isMuted>{t('detail.beanRatingHint')}</AppText>
          <StarRatingInput
            label={t('detail.beanRatingTitle')}
            value={null}
            onChange={rating => rateAction.run(bean, rating)}
          />
        </Card>
      )}
    </>
  );
}
