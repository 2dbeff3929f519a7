import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  // A `maxFontSizeMultiplier` of 0 means no maximum.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the system text size, which react-native-web fixes at 1, by wrapping `Dimensions.get`
 * and the `forwardRef` render functions of `Text` and `TextInput`. Ignores `adjustsFontSizeToFit`.
 */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, { fontScale }),
  );

  for (const component of [Text, TextInput]) {
    const renderText: ForwardRefRenderFunction<unknown, TextProps> =
      Reflect.get(component, 'render');
    const renderScaledText: typeof renderText = (props, ref) =>
      renderText(scaleTextProps(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaledText);
  }
}
