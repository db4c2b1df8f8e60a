import { StyleSheet, View } from 'react-native';
import { layout, space } from '../theme/theme';
import Txt from './Txt';

/** A heading within a screen, with anything that belongs on its line. */
const SectionTitle = ({ title, children }) => (
  <View style={styles.line}>
    <Txt kind="heading" role="heading" aria-level={2} style={styles.title}>
      {title}
    </Txt>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: { ...layout.wrap, marginTop: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default SectionTitle;
