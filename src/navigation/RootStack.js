import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectHistoryLoaded } from '../features/history/historySelectors';
import HistoryScreen from '../features/history/screens/HistoryScreen';
import PastSessionScreen from '../features/history/screens/PastSessionScreen';
import PlayerTrendScreen from '../features/history/screens/PlayerTrendScreen';
import ActiveSessionsScreen from '../features/home/screens/ActiveSessionsScreen';
import RosterScreen from '../features/roster/screens/RosterScreen';
import ChangePreviewScreen from '../features/changes/screens/ChangePreviewScreen';
import SessionScreen from '../features/session/screens/SessionScreen';
import NewSessionScreen from '../features/setup/screens/NewSessionScreen';
import PreviewScreen from '../features/setup/screens/PreviewScreen';
import JoinScreen from '../features/sharing/screens/JoinScreen';
import { TAB_NAVIGATOR } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const MainTabs = () => {
  // History is drawn in the background once it has been read, so that it opens at once.
  const lazy = !useDeferredValue(useSelector(selectHistoryLoaded), false);
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR}>
      <Tabs.Screen name="Home" component={ActiveSessionsScreen} />
      <Tabs.Screen name="Players" component={RosterScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} options={{ lazy }} />
    </Tabs.Navigator>
  );
};

const RootStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Main" component={MainTabs} />
    <Stack.Screen name="NewSession" component={NewSessionScreen} />
    <Stack.Screen name="Preview" component={PreviewScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="ChangePreview" component={ChangePreviewScreen} />
    <Stack.Screen name="PastSession" component={PastSessionScreen} />
    <Stack.Screen name="PlayerTrend" component={PlayerTrendScreen} />
  </Stack.Navigator>
);

export default RootStack;
