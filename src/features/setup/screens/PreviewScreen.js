import shuffle from 'lodash/shuffle';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Problem from '../../../components/Problem';
import Screen from '../../../components/Screen';
import { roundsOf } from '../../../domain';
import { layout } from '../../../theme/theme';
import { counted, countedMatches } from '../../../utils/format';
import RoundList from '../../session/components/RoundList';
import { startSession } from '../../session/sessionActions';
import FairnessCard from '../components/FairnessCard';
import { planMatches } from '../draft';
import { draftStarted } from '../setupSlice';

const PreviewScreen = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const [matches, setMatches] = useState(params.matches);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const session = useMemo(() => ({ ...params.session, matches }), [params.session, matches]);
  const rounds = useMemo(() => roundsOf(session), [session]);

  const drawAgain = async () => {
    setBusy(true);
    // Fixed pairs meet in the order in which they are given.
    const drawn = await planMatches({ ...params.session, pairs: shuffle(session.pairs) });
    setMatches(drawn.matches);
    setBusy(false);
  };

  const start = () => {
    const { error } = dispatch(startSession(session));
    setProblem(error);
    if (error || !navigation.isFocused()) return;
    const [main] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [main, { name: 'Session', params: { sessionId: session.id } }],
    });
    dispatch(draftStarted());
  };

  const footer = (
    <>
      <Problem text={problem} />
      <View style={layout.row}>
        <Button
          title="Shuffle"
          kind="plain"
          icon="shuffle-variant"
          busy={busy}
          onPress={drawAgain}
          style={layout.fill}
        />
        <Button title="Start" disabled={busy} onPress={start} style={layout.fill} />
      </View>
    </>
  );

  return (
    <Screen
      title="Preview"
      subtitle={`${countedMatches(matches.length)} in ${counted(rounds.length, 'round')}`}
      footer={footer}
    >
      <RoundList session={session} rounds={rounds} header={<FairnessCard session={session} />} />
    </Screen>
  );
};

export default PreviewScreen;
