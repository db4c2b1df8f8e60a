import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Txt from '../../../components/Txt';
import { layout } from '../../../theme/theme';
import { formatKind } from '../../../utils/format';
import Progress from '../../session/components/Progress';
import { selectIsOrganizer } from '../../session/sessionsSlice';
import SyncBadge from '../../sharing/components/SyncBadge';

const SessionCard = ({ session }) => {
  const navigation = useNavigation();
  const organizer = useSelector(state => selectIsOrganizer(state, session.id));
  return (
    <Card onPress={() => navigation.navigate('Session', { sessionId: session.id })}>
      <Txt kind="heading">{session.name}</Txt>
      <View style={layout.wrap}>
        <Badge text={organizer ? 'Organizer' : 'Joined'} />
        <SyncBadge sessionId={session.id} />
        <Txt tone="muted">{formatKind(session)}</Txt>
      </View>
      <Progress matches={session.matches} />
    </Card>
  );
};

export default memo(SessionCard);
