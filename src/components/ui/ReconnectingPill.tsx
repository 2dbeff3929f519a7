import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function ReconnectingPill() {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <Row aria-live="polite" style={styles.pill}>
      <Icon icon={RefreshCw} size={15} color="onInverseSurface" />
      <AppText variant="labelLarge" color="onInverseSurface">
        {t('reconnecting')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inverseSurface,
  },
}));
