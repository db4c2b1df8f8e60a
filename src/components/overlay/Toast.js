import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, layout, radius, size, space, textScale } from '../../theme/theme';
import Txt from '../Txt';
import { showToast } from './overlays';

const TOAST_MS = 3000;

/** Brief news. It lies over the screen's title, where it hides no control. */
const Toast = ({ news }) => {
  const { top } = useSafeAreaInsets();
  // What it tells of is drawn first.
  const text = useDeferredValue(news);
  if (!text) return null;
  return (
    <View style={[styles.dock, { marginTop: top }]}>
      <Snackbar
        key={text}
        visible
        duration={TOAST_MS}
        onDismiss={() => showToast(null)}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        contentStyle={styles.content}
      >
        <Txt kind="label" centered numberOfLines={2} maxFontSizeMultiplier={textScale.bar}>
          {text}
        </Txt>
      </Snackbar>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { ...layout.column, height: size.button, pointerEvents: 'none' },
  wrapper: { paddingBottom: 0, paddingHorizontal: size.touch },
  toast: {
    margin: 0,
    borderWidth: 1,
    borderColor: color.accent,
    borderRadius: radius.card,
    backgroundColor: color.accentWash,
    pointerEvents: 'none',
  },
  content: { justifyContent: 'center', marginVertical: space.xs, marginHorizontal: space.sm },
});

export default Toast;
