import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import Icon from './Icon';
import Txt from './Txt';

const EmptyState = ({ icon, title, line, children }) => (
  <View style={styles.empty}>
    <Icon name={icon} size={52} tone="accent" />
    <Txt kind="heading" centered>
      {title}
    </Txt>
    <Txt tone="muted" centered>
      {line}
    </Txt>
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
});

export default EmptyState;
