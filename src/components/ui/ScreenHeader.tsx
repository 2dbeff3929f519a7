import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IsOverHeroContext } from './heroContext';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

interface ScreenHeaderProps {
  /** On a screen with a hero, appears once the hero has scrolled away. */
  title?: string;
  subtitle?: string;
  navigationIcon?: 'back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** Trailing controls, usually `IconButton`s. */
  actions?: ReactNode;
  /** Shown in the title's position, such as a `StepProgress`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  onBack,
  actions,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isOverHero = useContext(IsOverHeroContext);

  return (
    <Row gap="md" hasGutter style={styles.header}>
      <IconButton
        icon={navigationIcon === 'back' ? ArrowLeft : X}
        label={t(navigationIcon)}
        onPress={onBack ?? navigation.goBack}
      />
      <Stack gap="none" isExpanded>
        {!!title && !isOverHero && (
          <AppText variant="titleLarge" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {!!subtitle && !isOverHero && (
          <AppText variant="bodySmall" isMuted numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Stack>
      {!!actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
