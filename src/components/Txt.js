import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { color, textScale, type } from '../theme/theme';

/** Text in one of the theme's `type` styles (`kind`) and colours (`tone`). */
const Txt = ({ kind = 'body', tone = 'text', centered, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={textScale.content}
    style={[kinds[kind], tones[tone], centered && styles.centered, style]}
    {...props}
  />
);

const kinds = StyleSheet.create(type);
const tones = StyleSheet.create(mapValues(color, value => ({ color: value })));
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default memo(Txt);
