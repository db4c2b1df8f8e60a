import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { color, font } from './theme';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: font.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: color.accent,
    onPrimary: color.onAccent,
    background: color.page,
    surface: color.sheet,
    onSurface: color.text,
    backdrop: `${color.page}B3`,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: color.accent, background: color.page, card: color.card },
};
