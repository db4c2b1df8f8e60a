import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Captioned from '../../../components/Captioned';
import MenuItem from '../../../components/MenuItem';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import SectionTitle from '../../../components/SectionTitle';
import StatBoxes from '../../../components/StatBoxes';
import Toggle from '../../../components/Toggle';
import Txt from '../../../components/Txt';
import { isDone, isStarted, playerRecords, playsIn, viewFrom, winRateOf } from '../../../domain';
import { layout } from '../../../theme/theme';
import { formatRate, formatRecord, formatScore } from '../../../utils/format';
import PresenceItems from '../../changes/components/PresenceItems';
import { companyLine } from '../matchText';
import { selectIsOrganizer, selectSelf, selfChosen } from '../sessionsSlice';
import { useNamer, useSession } from '../useSession';

const Outcome = ({ match, entrantId }) => {
  if (!isDone(match)) return <Txt tone="muted">{isStarted(match) ? 'Playing' : 'Unplayed'}</Txt>;
  const { scored, conceded } = viewFrom(match, entrantId);
  const [word, tone] = scored > conceded ? ['Won', 'good'] : ['Lost', 'muted'];
  return <Txt kind="strong" tone={tone}>{`${word} ${formatScore(scored, conceded)}`}</Txt>;
};

/** One player's session: their figures, every match, and what can be done about them. */
const EntrantSheet = ({ sessionId, entrantId }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const session = useSession(sessionId);
  const organizer = useSelector(state => selectIsOrganizer(state, sessionId));
  const selfId = useSelector(state => selectSelf(state, sessionId));
  const namesOf = useNamer(session);
  const record = playerRecords(session).find(({ id }) => id === entrantId);
  const openTrend = () => {
    closeSheet();
    navigation.navigate('PlayerTrend', { playerId: record.playerId });
  };
  return (
    <Sheet title={record.label}>
      <StatBoxes
        stats={{
          'W-L': formatRecord(record),
          'Win rate': formatRate(winRateOf(record)),
          Points: formatScore(record.scored, record.conceded),
          Rests: record.rests,
        }}
      />
      <Toggle
        label="This is me"
        value={selfId === entrantId}
        onChange={mine => dispatch(selfChosen({ sessionId, entrantId: mine ? entrantId : null }))}
      />
      {organizer && session.status === 'active' && (
        <PresenceItems session={session} record={record} />
      )}
      {record.playerId && <MenuItem icon="chart-line" title="Win-rate trend" onPress={openTrend} />}
      <SectionTitle title="Matches" />
      {session.matches
        .filter(match => playsIn(match, entrantId))
        .map(match => (
          <View key={match.id} accessible style={layout.row}>
            <Captioned
              title={`Round ${match.round} · Court ${match.court}`}
              caption={companyLine(match, entrantId, namesOf)}
            />
            <Outcome match={match} entrantId={entrantId} />
          </View>
        ))}
    </Sheet>
  );
};

export default EntrantSheet;
