import { StyleSheet, View } from 'react-native';
import Tap from '../../../components/Tap';
import Txt from '../../../components/Txt';
import { color, textScale } from '../../../theme/theme';

/** Switches between the views of one screen, given as `{value: text}`. */
const ViewTabs = ({ views, value, onChange }) => (
  <View role="tablist" style={styles.tabs}>
    {Object.entries(views).map(([view, text]) => (
      <Tap
        key={view}
        role="tab"
        aria-selected={view === value}
        onPress={() => onChange(view)}
        style={[styles.tab, view === value && styles.current]}
      >
        <Txt
          kind="strong"
          tone={view === value ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={textScale.bar}
        >
          {text}
        </Txt>
      </Tap>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: color.well,
  },
  current: { borderBottomColor: color.accent },
});

export default ViewTabs;
