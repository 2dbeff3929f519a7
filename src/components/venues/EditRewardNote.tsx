import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { POINTS_BY_KIND } from '../../../domain/miles/points';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function EditRewardNote() {
  const { t } = useTranslation('venues');

  return (
    <Row>
      <Icon icon={Award} size={20} color="secondary" />
      <AppText isMuted>
        {t('edit.reward', { miles: POINTS_BY_KIND.venueEdit })}
      </AppText>
    </Row>
  );
}
