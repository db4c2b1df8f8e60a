import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/theme';
import Chip from './Chip';
import Txt from './Txt';

/** One of a few `options`, given as `{value: text}`. A `bare` choice only speaks its label. */
const Choice = ({ label, hint, options, value, onChange, bare }) => (
  <View style={layout.stack}>
    {!bare && (
      <Txt kind="label" tone="muted">
        {label}
      </Txt>
    )}
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {Object.entries(options).map(([option, text]) => (
        <Chip
          key={option}
          role="radio"
          text={text}
          chosen={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        />
      ))}
    </View>
    {Boolean(hint) && <Txt tone="muted">{hint}</Txt>}
  </View>
);

const styles = StyleSheet.create({ option: { flexGrow: 1 } });

export default Choice;
