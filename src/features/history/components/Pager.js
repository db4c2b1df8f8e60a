import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { color, layout, radius } from '../../../theme/theme';

/** Arrows on either side of `children` that step `index` through `count` things, oldest first. */
const Pager = ({ noun, index, count, onChange, children }) => {
  const arrow = (icon, word, to) => (
    <IconButton
      icon={icon}
      label={`${word} ${noun}`}
      disabled={to < 0 || to >= count}
      onPress={() => onChange(to)}
      style={styles.arrow}
    />
  );
  return (
    <View style={styles.pager}>
      {count > 1 && arrow('chevron-left', 'Earlier', index - 1)}
      <View aria-live="polite" style={layout.fill}>
        {children}
      </View>
      {count > 1 && arrow('chevron-right', 'Later', index + 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { ...layout.row, gap: 0, borderRadius: radius.control, backgroundColor: color.sheet },
  arrow: { alignSelf: 'stretch' },
});

export default Pager;
