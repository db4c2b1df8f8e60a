import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import EntrantsScreen from '../features/session/screens/EntrantsScreen';
import LiveRankingScreen from '../features/session/screens/LiveRankingScreen';
import ScheduleScreen from '../features/session/screens/ScheduleScreen';
import { selectSelf } from '../features/session/sessionsSlice';
import { useSession } from '../features/session/useSession';
import { TAB_NAVIGATOR } from './TabBar';

const Tabs = createBottomTabNavigator();
const SCREENS = {
  Schedule: memo(ScheduleScreen),
  Ranking: memo(LiveRankingScreen),
  Players: memo(EntrantsScreen),
};

/**
 * A tab that is out of sight is drawn just after the one in sight, so it is ready when chosen. Once
 * drawn, a `prompt` one keeps in step.
 */
const SessionTab = ({ sessionId, Content, prompt }) => {
  const session = useSession(sessionId);
  const selfId = useSelector(state => selectSelf(state, sessionId));
  const lagging = useDeferredValue(session, null);
  const shown = useIsFocused() || (prompt && lagging) ? session : lagging;
  return shown && <Content session={shown} selfId={selfId} />;
};

const SessionTabs = ({ sessionId }) => (
  <Tabs.Navigator {...TAB_NAVIGATOR} backBehavior="none">
    {Object.entries(SCREENS).map(([name, Content]) => (
      <Tabs.Screen key={name} name={name} options={{ lazy: false }}>
        {() => <SessionTab sessionId={sessionId} Content={Content} prompt={name === 'Ranking'} />}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);

export default memo(SessionTabs);
