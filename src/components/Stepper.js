import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readNumber } from '../domain';
import { color, layout, radius, space, type } from '../theme/theme';
import Captioned from './Captioned';
import IconButton from './IconButton';
import Input from './Input';
import Problem from './Problem';

/** A count that is stepped or typed. Typing anything but a number gives 0. */
const Stepper = ({ label, hint, value, limits: { min, max }, onChange, problem }) => {
  const [typed, setTyped] = useState(null);
  const countIn = text => readNumber(text) || 0;
  const step = (icon, word, by, disabled) => (
    <IconButton
      icon={icon}
      tone="accent"
      label={`${word} ${label.toLowerCase()}`}
      disabled={disabled}
      onPress={() => onChange(clamp(value + by, min, max))}
      style={styles.step}
    />
  );
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Captioned title={label} caption={hint} />
        {step('minus', 'Fewer', -1, value <= min)}
        <Input
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(problem)}
          value={typed !== null && countIn(typed) === value ? typed : String(value)}
          onChangeText={text => {
            setTyped(text);
            onChange(countIn(text));
          }}
          style={styles.count}
        />
        {step('plus', 'More', 1, value >= max)}
      </View>
      <Problem text={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  step: { borderRadius: radius.control, backgroundColor: color.well },
  count: { ...type.heading, width: 56, paddingHorizontal: space.xs, textAlign: 'center' },
});

export default Stepper;
