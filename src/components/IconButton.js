import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Tap from './Tap';

const IconButton = ({ icon, tone, style, ...props }) => (
  <Tap style={[styles.button, style]} {...props}>
    <Icon name={icon} size={24} tone={tone} />
  </Tap>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export default IconButton;
