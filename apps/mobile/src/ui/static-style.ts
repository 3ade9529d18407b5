import { StyleSheet, type TextStyle } from 'react-native';

const stylesByKey = new Map<string, TextStyle>();

/**
 * A style of one property that is created once, so that a render neither compares nor converts it
 * as it does an inline one. Only for the theme's values: each is kept for the life of the app.
 */
export function getStaticStyle<Property extends keyof TextStyle>(
  property: Property,
  value: TextStyle[Property] & (string | number),
): Pick<TextStyle, Property> {
  const key = `${property} ${value}`;
  const cachedStyle = stylesByKey.get(key);
  if (cachedStyle) return cachedStyle;
  const { style } = StyleSheet.create<{ style: TextStyle }>({ style: { [property]: value } });
  stylesByKey.set(key, style);
  return style;
}
