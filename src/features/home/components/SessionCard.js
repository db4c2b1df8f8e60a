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
import { useHeading } from '../../session/useSession';
import SyncBadge from '../../sharing/components/SyncBadge';

const SessionCard = ({ sessionId }) => {
  const navigation = useNavigation();
  const heading = useHeading(sessionId);
  const organizer = useSelector(state => selectIsOrganizer(state, sessionId));
  return (
    <Card onPress={() => navigation.navigate('Session', { sessionId })}>
      <Txt kind="heading">{heading.name}</Txt>
      <View style={layout.wrap}>
        <Badge text={organizer ? 'Organizer' : 'Joined'} />
        <SyncBadge sessionId={sessionId} />
        <Txt tone="muted">{formatKind(heading)}</Txt>
      </View>
      <Progress sessionId={sessionId} />
    </Card>
  );
};

export default memo(SessionCard);
