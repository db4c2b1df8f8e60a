import { View } from 'react-native';
import { layout } from '../theme/theme';
import Input from './Input';
import Problem from './Problem';
import Txt from './Txt';

/** A text field with its label above and its problem below. */
const Field = ({ label, problem, ...props }) => (
  <View style={layout.stack}>
    <Txt kind="label" tone="muted">
      {label}
    </Txt>
    <Input label={label} invalid={Boolean(problem)} {...props} />
    <Problem text={problem} />
  </View>
);

export default Field;
