import { StyleSheet, View } from 'react-native';
import { color, layout, radius, space, textScale } from '../theme/theme';
import Txt from './Txt';

const Badge = ({ text, tone = 'accent', dot }) => (
  <View style={[styles.badge, { borderColor: color[tone] }]}>
    {dot && <View style={[styles.dot, { backgroundColor: color[tone] }]} />}
    <Txt kind="caption" tone={tone} maxFontSizeMultiplier={textScale.bar}>
      {text}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.badge,
    backgroundColor: color.card,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});

export default Badge;
