import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, layout, radius, space, textScale } from '../../theme/theme';
import IconButton from '../IconButton';
import Txt from '../Txt';
import { dismissSheet, setSheetEdited } from './overlays';

/** The frame of a bottom sheet. While it is `edited`, dismissing it asks first. */
const Sheet = ({ title, edited = false, footer, children }) => {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => setSheetEdited(edited), [edited]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.sheet, { paddingBottom: bottom }]}
    >
      <View style={styles.header}>
        <Txt
          kind="heading"
          role="heading"
          maxFontSizeMultiplier={textScale.bar}
          style={layout.fill}
        >
          {title}
        </Txt>
        <IconButton icon="close" label="Close" onPress={dismissSheet} />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    ...layout.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.sheet,
  },
  header: { ...layout.row, paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});

export default Sheet;
