import { ActivityIndicator, StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { color, layout, radius, size, space, textScale } from '../theme/theme';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const TONES = { main: 'onAccent', plain: 'text', quiet: 'accent', danger: 'bad' };
const GRADIENT = [color.accent, color.accentDeep];

/** `kind` is main (yellow, one to a screen), plain, quiet (small) or danger. */
const Button = ({ title, kind = 'main', icon, busy, disabled, style, ...props }) => (
  <Tap disabled={disabled || busy} style={[styles.button, styles[kind], style]} {...props}>
    {kind === 'main' && <LinearGradient colors={GRADIENT} style={StyleSheet.absoluteFill} />}
    {busy && <ActivityIndicator color={color[TONES[kind]]} aria-hidden />}
    {icon && !busy && <Icon name={icon} size={20} tone={TONES[kind]} />}
    <Txt
      kind={kind === 'quiet' ? 'label' : 'strong'}
      tone={TONES[kind]}
      centered
      maxFontSizeMultiplier={textScale.bar}
      style={styles.title}
    >
      {title}
    </Txt>
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  main: { backgroundColor: color.accent },
  plain: { borderWidth: 1, borderColor: color.outline },
  quiet: { minHeight: size.touch, borderRadius: radius.control, backgroundColor: color.accentWash },
  danger: { borderWidth: 1, borderColor: color.bad },
  title: { flexShrink: 1, minWidth: 0 },
});

export default Button;
