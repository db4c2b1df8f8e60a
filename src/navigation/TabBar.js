import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Icon from '../components/Icon';
import Tap from '../components/Tap';
import Txt from '../components/Txt';
import { color, layout, radius, space, textScale } from '../theme/theme';

const ICONS = {
  Home: 'home-variant',
  Players: 'account-group',
  History: 'chart-line',
  Schedule: 'view-agenda',
  Ranking: 'trophy',
};

const Tab = memo(({ name, current, navigation }) => {
  const tone = current ? 'accent' : 'muted';
  const lift = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(current ? -2 : 2, { duration: 150 }) }] }),
    [current],
  );
  return (
    <Tap
      role="tab"
      label={name}
      aria-selected={current}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Animated.View style={lift}>
        <Icon name={ICONS[name]} size={24} tone={tone} />
      </Animated.View>
      <View style={[styles.mark, current && styles.markOn]} />
      <Txt kind="caption" tone={tone} maxFontSizeMultiplier={textScale.bar}>
        {name}
      </Txt>
    </Tap>
  );
});

const TabBar = ({ state, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map(({ key, name }, index) => (
      <Tab key={key} name={name} current={index === state.index} navigation={navigation} />
    ))}
  </View>
);

/** A phone detaches a tab that is out of sight. A browser would still paint it and give it focus. */
const Scene = ({ children }) => (
  <View style={[layout.fill, !useIsFocused() && styles.detached]}>{children}</View>
);

/** What both of the app's tab navigators are given. */
export const TAB_NAVIGATOR = {
  tabBar: props => <TabBar {...props} />,
  screenLayout: ({ children }) => <Scene>{children}</Scene>,
  screenOptions: { headerShown: false },
};

const styles = StyleSheet.create({
  bar: {
    ...layout.column,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.line,
    backgroundColor: color.card,
  },
  detached: { contentVisibility: 'hidden' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  mark: { width: 18, height: 3, borderRadius: radius.round },
  markOn: { backgroundColor: color.accent },
});
