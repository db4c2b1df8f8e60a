import { StyleSheet, View } from 'react-native';
import { color, layout, radius, space } from '../theme/theme';
import Txt from './Txt';

/** Figures side by side, given as `{label: value}`. */
const StatBoxes = ({ stats }) => (
  <View style={styles.boxes}>
    {Object.entries(stats).map(([label, value]) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.box}
      >
        <Txt kind="large" tone="accent" centered>
          {value}
        </Txt>
        <Txt kind="caption" tone="muted" centered>
          {label}
        </Txt>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  boxes: { ...layout.wrap, alignItems: 'stretch' },
  box: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.well,
  },
});

export default StatBoxes;
