import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../domain/beans/types';
import { DEFAULT_WANT_RADIUS_KM } from '../../../domain/matching/types';
import { METERS_PER_KILOMETER } from '../../../domain/shared/coordinates';
import { useSnackbar } from '../../context/SnackbarContext';
import { WANTED_BEANS } from '../../store/matching/collections';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useFormatters } from '../i18n/useFormatters';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useWriteUserBeanDocument } from './useWriteUserBeanDocument';

export function useWantedBean(bean: Bean) {
  const { t } = useTranslation('matching');
  const { formatDistance } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const offerUndo = useOfferUndo();
  const { offerNotifications } = useNotificationPermission();
  const wantedBean = useSyncedCollection(WANTED_BEANS).data?.find(
    ({ beanId }) => beanId === bean.id,
  );
  const writeDocument = useWriteUserBeanDocument(WANTED_BEANS.name);

  const formatRadius = (radiusKm: number) =>
    formatDistance(radiusKm * METERS_PER_KILOMETER);
  const writeFields = (fields: { radiusKm: number } | null) =>
    writeDocument({
      beanId: bean.id,
      fields,
      title: t('want.label', { beanName: bean.name }),
    });

  const radiusAction = useAction((radiusKm: number) =>
    writeFields({ radiusKm }),
  );

  const addAction = useAction(async () => {
    await writeFields({ radiusKm: DEFAULT_WANT_RADIUS_KM });
    showSnackbar({
      message: t('want.confirmation', {
        distance: formatRadius(DEFAULT_WANT_RADIUS_KM),
      }),
    });
    await offerNotifications('wantAlerts');
  });

  const removeAction = useAction(async (currentRadiusKm: number) => {
    await writeFields(null);
    offerUndo(t('want.removed'), () => radiusAction.run(currentRadiusKm));
  });

  return {
    wantedBean,
    formatRadius,
    addWantedBean: useRequireSignIn(() => addAction.run()),
    removeWantedBean: removeAction.run,
    setRadius: radiusAction.run,
  };
}
