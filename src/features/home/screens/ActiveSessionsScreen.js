import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import { layout } from '../../../theme/theme';
import { selectActiveSessions } from '../../session/sessionsSlice';
import SessionCard from '../components/SessionCard';

const selectSessionIds = state => selectActiveSessions(state).map(session => session.id);
const renderSession = ({ item }) => <SessionCard sessionId={item} />;

const ActiveSessionsScreen = ({ navigation }) => {
  const sessionIds = useSelector(selectSessionIds, shallowEqual);
  const leadsTo = screen => ({ style: layout.fill, onPress: () => navigation.navigate(screen) });
  return (
    <Screen
      root
      title="Active sessions"
      footer={
        <View style={layout.row}>
          <Button title="Join with ID" kind="plain" {...leadsTo('Join')} />
          <Button title="New session" {...leadsTo('NewSession')} />
        </View>
      }
    >
      <List
        data={sessionIds}
        keyExtractor={id => id}
        renderItem={renderSession}
        ListEmptyComponent={
          <EmptyState
            icon="badminton"
            title="No sessions yet"
            line="Start a club night, or join one with the ID from its organizer."
          />
        }
      />
    </Screen>
  );
};

export default ActiveSessionsScreen;
