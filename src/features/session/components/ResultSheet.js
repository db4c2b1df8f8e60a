import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Input from '../../../components/Input';
import { closeSheet, openSheet, showToast } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Problem from '../../../components/Problem';
import Toggle from '../../../components/Toggle';
import Txt from '../../../components/Txt';
import { isDone, isStarted, MISSING_SCORE, readNumber, resultProblem } from '../../../domain';
import { layout, type } from '../../../theme/theme';
import { formatScore, formatSide } from '../../../utils/format';
import SwapSheet from '../../changes/components/SwapSheet';
import { clearResult, markMatch, saveResult } from '../sessionActions';
import { selectIsOrganizer } from '../sessionsSlice';
import { useNamer, useSession } from '../useSession';

const ScoreRow = ({ side, ...props }) => (
  <View style={layout.row}>
    <Txt kind="heading" style={layout.fill}>
      {side}
    </Txt>
    <Input
      label={`Score for ${side}`}
      inputMode="numeric"
      selectTextOnFocus
      submitBehavior="submit"
      style={styles.score}
      {...props}
    />
  </View>
);

const ResultSheet = ({ sessionId, match: opened }) => {
  const dispatch = useDispatch();
  const session = useSession(sessionId);
  const organizer = useSelector(state => selectIsOrganizer(state, sessionId));
  const namesOf = useNamer(session);
  const second = useRef(null);
  // The match as the writer has seen it, so that a result entered meanwhile is not lost unseen.
  const [match, setMatch] = useState(opened);
  const [textA, setTextA] = useState(String(opened.scoreA ?? ''));
  const [textB, setTextB] = useState(String(opened.scoreB ?? ''));
  const [refusal, setRefusal] = useState(null);
  const [scoreA, scoreB] = [readNumber(textA), readNumber(textB)];
  const [sideA, sideB] = [match.sideA, match.sideB].map(side => formatSide(namesOf(side)));
  const problem = resultProblem(scoreA, scoreB);
  const edited = scoreA !== opened.scoreA || scoreB !== opened.scoreB;
  const live = session.matches.find(({ id }) => id === match.id) ?? match;

  const submit = (action, news) => {
    const { error, match: theirs } = dispatch(action);
    if (theirs) {
      setMatch(theirs);
      setRefusal(
        `${error} to ${formatScore(theirs.scoreA, theirs.scoreB)}. Tap again to replace it.`,
      );
    } else if (error) {
      setRefusal(error);
    } else {
      closeSheet();
      showToast(news);
    }
  };
  const save = () => {
    const [winners, ...score] = scoreA > scoreB ? [sideA, scoreA, scoreB] : [sideB, scoreB, scoreA];
    submit(
      saveResult(sessionId, match, scoreA, scoreB),
      `Saved: ${formatScore(...score)} to ${winners}`,
    );
  };
  const mark = inProgress => {
    const { error } = dispatch(markMatch(sessionId, match.id, inProgress));
    setRefusal(error);
    if (!error && !edited) closeSheet();
  };

  const footer = (
    <>
      {problem === MISSING_SCORE ? (
        <Txt kind="label" tone="muted">
          {problem}
        </Txt>
      ) : (
        <Problem text={problem} />
      )}
      <Problem text={refusal} />
      <Button title="Save" disabled={Boolean(problem)} onPress={save} />
    </>
  );

  return (
    <Sheet title={`Round ${match.round} · Court ${match.court}`} edited={edited} footer={footer}>
      <ScoreRow
        side={sideA}
        value={textA}
        onChangeText={setTextA}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => second.current.focus()}
      />
      <ScoreRow
        ref={second}
        side={sideB}
        value={textB}
        onChangeText={setTextB}
        onSubmitEditing={problem ? undefined : save}
      />
      {isDone(match) ? (
        <Button
          title="Clear result"
          kind="danger"
          onPress={() => submit(clearResult(sessionId, match), 'Result cleared')}
        />
      ) : (
        <Toggle label="Mark in progress" value={live.state === 'inProgress'} onChange={mark} />
      )}
      {organizer && session.pairing === 'rotating' && !isStarted(live) && (
        <Button
          title="Swap a player"
          kind="quiet"
          icon="swap-horizontal"
          disabled={edited}
          onPress={() => openSheet(<SwapSheet sessionId={sessionId} match={match} />)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  score: { ...type.figure, width: 88, height: 56, paddingVertical: 0, textAlign: 'center' },
});

export default ResultSheet;
