import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { openSheet, showToast } from '../../../components/overlay/overlays';
import { openRounds, roundsOf, turnsOf } from '../../../domain';
import { layout } from '../../../theme/theme';
import { countedMatches } from '../../../utils/format';
import ResultSheet from '../components/ResultSheet';
import RoundList from '../components/RoundList';
import SelfCard from '../components/SelfCard';
import SelfSheet from '../components/SelfSheet';
import { selectIsOrganizer } from '../sessionsSlice';
import { useFinish } from '../useFinish';

const AllPlayed = ({ session }) => {
  const organizer = useSelector(state => selectIsOrganizer(state, session.id));
  const finish = useFinish(session);
  return (
    <EmptyState
      icon="flag-checkered"
      title="Every match is played"
      line="The session enters History when the organizer finishes it."
    >
      {organizer && <Button title="Finish session" onPress={finish} />}
    </EmptyState>
  );
};

/** Played rounds fold away, so that the top of the list is always who plays now and next. */
const ScheduleScreen = ({ session, selfId }) => {
  const sessionId = session.id;
  const [unfolded, setUnfolded] = useState(false);
  const active = session.status === 'active';
  const all = useMemo(() => roundsOf(session), [session]);
  const turns = useMemo(() => turnsOf(active ? session.matches : []), [active, session]);
  const open = useMemo(() => openRounds(all, turns), [all, turns]);
  const played = session.matches.length - open.flatMap(round => round.matches).length;

  const list = useRef(null);
  const folded = unfolded ? 0 : played;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [folded]);

  const enterResult = useCallback(
    match =>
      active
        ? openSheet(<ResultSheet sessionId={sessionId} match={match} />)
        : showToast('Results cannot be changed after the finish'),
    [active, sessionId],
  );
  const chooseSelf = () => openSheet(<SelfSheet sessionId={sessionId} />);

  const header = (
    <>
      {selfId && <SelfCard session={session} selfId={selfId} turns={turns} onPress={chooseSelf} />}
      <View style={layout.wrap}>
        {!selfId && (
          <Button kind="quiet" icon="account-star" title="This is me" onPress={chooseSelf} />
        )}
        {played > 0 && (
          <Button
            kind="quiet"
            title={`${unfolded ? 'Hide' : 'Show'} ${countedMatches(played)} played`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </View>
    </>
  );

  return (
    <RoundList
      ref={list}
      session={session}
      rounds={active && !unfolded ? open : all}
      turns={turns}
      selfId={selfId}
      header={active ? header : null}
      onMatchPress={enterResult}
      ListEmptyComponent={<AllPlayed session={session} />}
    />
  );
};

export default ScheduleScreen;
