import { Pressable, StyleSheet } from 'react-native';
import { size } from '../theme/theme';

/** The base of everything that can be pressed: big enough for a thumb, and dimmed under it. */
const Tap = ({ label, style, disabled, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

export default Tap;
