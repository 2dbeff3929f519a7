import type { PropsWithChildren } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useAppTheme } from '../../theme/useAppTheme';
import { useContentColor } from './contentColor';

/** Emphasis inside an `AppText`. */
function BoldText({ children }: PropsWithChildren) {
  const { fonts } = useAppTheme();
  const color = useContentColor();

  return <Text style={[fonts.semiBold, { color }]}>{children}</Text>;
}

/** A link inside an `AppText`. */
export function LinkText({
  onPress,
  colorRole = 'secondary',
  children,
}: PropsWithChildren<{ onPress: () => void; colorRole?: ColorRole }>) {
  const color = useContentColor(colorRole);

  return (
    <Text
      role="link"
      onPress={() => onPress()}
      style={[styles.link, { color }]}
    >
      {children}
    </Text>
  );
}

/** The `components` of an i18next `<Trans>` inside an `AppText`; renders `<b>…</b>`. */
export const RICH_TEXT_COMPONENTS = { b: <BoldText /> };

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
