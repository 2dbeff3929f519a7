import { useTranslation } from 'react-i18next';
import { isPersonalBean, type AnyBean } from '../../../domain/beans/types';
import { AppText } from '../ui/AppText';

/** Marks the axes of a personal bean as estimated. Renders nothing for a catalog bean. */
export function EstimateNote({ bean }: { bean: AnyBean }) {
  const { t } = useTranslation('matching');
  return (
    isPersonalBean(bean) && (
      <AppText variant="bodySmall" isMuted>
        {t('match.estimated')}
      </AppText>
    )
  );
}
