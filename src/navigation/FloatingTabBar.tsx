import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Coffee from 'lucide-react-native/icons/coffee';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapIcon from 'lucide-react-native/icons/map';
import Stamp from 'lucide-react-native/icons/stamp';
import { useContext, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { BottomFade } from '../components/ui/BottomFade';
import { Icon } from '../components/ui/Icon';
import { useBehindSheetProps } from '../components/ui/sheetStack';
import { Touchable } from '../components/ui/Touchable';
import { useIsScreenFocused } from '../components/ui/useIsScreenFocused';
import { useSnackbarOffset } from '../context/SnackbarContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/metrics';

const TABS = [
  { name: 'Map', icon: MapIcon },
  { name: 'Passport', icon: Stamp },
  { name: 'Lab', icon: FlaskConical },
  { name: 'Brew', icon: Coffee },
] as const;

const BAR_HEIGHT = 68;
const MAX_LABEL_SCALE = 1.3;
// The iOS inset includes empty space above the home indicator; Android's can be filled by buttons.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? SPACING.sm : -SPACING.md;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const behindSheetProps = useBehindSheetProps();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottom = Math.max(insets.bottom + INSET_ADJUSTMENT, SPACING.md);
  const coveredHeight = bottom + BAR_HEIGHT;
  useSnackbarOffset(useIsScreenFocused() ? coveredHeight : 0);

  useLayoutEffect(() => {
    reportHeight?.(coveredHeight);
  }, [reportHeight, coveredHeight]);

  function selectTab(name: string) {
    const target = state.routes.find(route => route.name === name)?.key;
    const event = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <>
      <BottomFade height={coveredHeight} />
      <View
        {...behindSheetProps}
        role="tablist"
        style={[styles.bar, { bottom }]}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected
            ? 'onSecondaryContainer'
            : 'onSurfaceVariant';
          return (
            <Touchable
              key={name}
              accessibilityRole="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} size={22} color={color} />
              <AppText
                variant="labelMedium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(
  ({ colors, isDark, radius, shadows, spacing }) => ({
    bar: {
      position: 'absolute',
      left: 14,
      right: 14,
      height: BAR_HEIGHT,
      flexDirection: 'row',
      padding: 5,
      borderRadius: radius.extraLarge,
      borderWidth: 1,
      borderColor: isDark ? colors.outlineVariant : colors.surfaceFloating,
      backgroundColor: colors.surfaceFloating,
      boxShadow: shadows.floating,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      borderRadius: 22,
    },
    selectedTab: { backgroundColor: colors.secondaryContainer },
  }),
);
