import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, layout, size, space, textScale } from '../theme/theme';
import DoubleTapShield from './DoubleTapShield';
import IconButton from './IconButton';
import Txt from './Txt';

/**
 * A header, a body and a fixed `footer`. A `root` screen has no back button, and a `tabbed` one
 * leaves the bottom inset to its tab bar. The app's frame takes care of the other insets.
 */
const Screen = ({ title, subtitle, actions, footer, root, tabbed = root, children }) => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !tabbed && { paddingBottom: bottom }]}>
      <View style={[styles.header, root && styles.rootHeader]}>
        {!root && <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
        <View style={layout.fill}>
          <Txt
            kind={root ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={textScale.bar}
          >
            {title}
          </Txt>
          {Boolean(subtitle) && (
            <Txt kind="caption" tone="muted" maxFontSizeMultiplier={textScale.bar}>
              {subtitle}
            </Txt>
          )}
        </View>
        {actions}
      </View>
      <View style={layout.fill}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      {!root && <DoubleTapShield />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { ...layout.column, flex: 1 },
  header: { ...layout.row, gap: space.xs, minHeight: size.button, padding: space.xs },
  rootHeader: { minHeight: size.button + space.md, paddingLeft: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.line,
  },
});

export default Screen;
