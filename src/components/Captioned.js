import { View } from 'react-native';
import { layout } from '../theme/theme';
import Txt from './Txt';

/** The text of a row: a title, and under it a quieter line. */
const Captioned = ({ title, caption, tone }) => (
  <View style={layout.fill}>
    <Txt kind="strong" tone={tone}>
      {title}
    </Txt>
    {Boolean(caption) && <Txt tone="muted">{caption}</Txt>}
  </View>
);

export default Captioned;
