import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TasteProfile } from '../../../domain/matching/types';
import { useBeanRatings } from '../../hooks/matching/useBeanRatings';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { useSetTasteProfileOn } from '../../hooks/matching/useSetTasteProfileOn';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Switch } from '../ui/Switch';
import { Touchable } from '../ui/Touchable';

interface ProfileSwitchCardProps {
  profile: TasteProfile;
  isOn: boolean;
}

export function ProfileSwitchCard({ profile, isOn }: ProfileSwitchCardProps) {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { describeTaste } = useMatchText();
  const setTasteProfileOn = useSetTasteProfileOn();
  const ratingCount = useBeanRatings().length;
  const activeSubtitle =
    ratingCount > 0
      ? t('profile.refinedBy', { count: ratingCount })
      : t('profile.title');

  return (
    <Card padding="none">
      <Row gap="md" style={styles.content}>
        <Touchable
          onPress={() => navigation.navigate('TasteProfile')}
          style={styles.summary}
        >
          <Row gap="xs">
            <AppText variant="titleMedium">{describeTaste(profile)}</AppText>
            <Icon icon={ChevronRight} size={16} isMuted />
          </Row>
          <AppText variant="bodySmall" isMuted>
            {isOn ? activeSubtitle : t('profile.off')}
          </AppText>
        </Touchable>
        <Switch
          label={t('profile.switch')}
          value={isOn}
          onChange={setTasteProfileOn}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  summary: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
});
