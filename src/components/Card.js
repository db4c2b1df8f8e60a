import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../theme/theme';
import Tap from './Tap';

/** A rounded panel, which is a button when it has `onPress`. */
const Card = ({ marked, label, onPress, style, ...props }) => {
  const look = [styles.card, marked && styles.marked, style];
  if (!onPress) return <View style={look} {...props} />;
  return <Tap label={label} onPress={onPress} style={look} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  marked: { borderColor: color.accent, backgroundColor: color.accentWash },
});

export default Card;
