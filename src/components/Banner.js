import { StyleSheet, View } from 'react-native';
import { color, layout, radius, size, space } from '../theme/theme';
import Icon from './Icon';
import Txt from './Txt';

/** A line of news, with any controls that answer it. */
const Banner = ({ icon, tone = 'warn', text, style, children }) => (
  <View role="status" style={[styles.banner, style]}>
    <Icon name={icon} tone={tone} />
    <Txt kind="label" style={layout.fill}>
      {text}
    </Txt>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.sheet,
  },
});

export default Banner;
