import { StyleSheet, View } from 'react-native';
import { color, layout, radius, size, space } from '../theme/theme';
import Captioned from './Captioned';
import Tap from './Tap';

/** A switch whose whole row is the target. */
const Toggle = ({ label, hint, value, onChange }) => (
  <Tap
    role="switch"
    label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={layout.row}
  >
    <Captioned title={label} caption={hint} />
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  track: {
    width: size.button,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: color.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: {
    width: space.xl,
    height: space.xl,
    borderRadius: radius.round,
    backgroundColor: color.text,
  },
  thumbOn: { backgroundColor: color.onAccent },
});

export default Toggle;
