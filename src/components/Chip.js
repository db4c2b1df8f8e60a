import { StyleSheet } from 'react-native';
import { color, size, space } from '../theme/theme';
import Tap from './Tap';
import Txt from './Txt';

/** A pill that turns yellow when chosen. With no `chosen` it is a plain button. */
const Chip = ({ text, chosen, style, ...props }) => (
  <Tap
    role={chosen === undefined ? 'button' : 'checkbox'}
    aria-checked={chosen}
    style={[styles.chip, style, chosen && styles.chosen]}
    {...props}
  >
    <Txt kind="label" tone={chosen ? 'onAccent' : 'text'} centered>
      {text}
    </Txt>
  </Tap>
);

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.touch / 2,
    backgroundColor: color.well,
  },
  chosen: { backgroundColor: color.accent },
});

export default Chip;
