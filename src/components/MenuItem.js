import { StyleSheet } from 'react-native';
import { layout, space } from '../theme/theme';
import Captioned from './Captioned';
import Icon from './Icon';
import Tap from './Tap';

const MenuItem = ({ icon, title, caption, danger, ...props }) => (
  <Tap label={title} accessibilityHint={caption} style={styles.item} {...props}>
    <Icon name={icon} size={24} tone={danger ? 'bad' : 'accent'} />
    <Captioned title={title} caption={caption} tone={danger ? 'bad' : 'text'} />
  </Tap>
);

const styles = StyleSheet.create({ item: { ...layout.row, gap: space.lg } });

export default MenuItem;
