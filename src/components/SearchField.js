import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({ label, value, onChange }) => (
  <View style={styles.field}>
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      enterKeyHint="search"
      style={styles.input}
    />
    <View style={styles.glass}>
      <Icon name="magnify" tone="muted" />
    </View>
    {value !== '' && (
      <IconButton
        icon="close"
        tone="muted"
        label="Clear search"
        onPress={() => onChange('')}
        style={styles.clear}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: size.touch },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

export default SearchField;
