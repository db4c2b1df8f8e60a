import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import LoadingCards from '../../../components/LoadingCards';
import { showToast } from '../../../components/overlay/overlays';
import Problem from '../../../components/Problem';
import Screen from '../../../components/Screen';
import Toggle from '../../../components/Toggle';
import Txt from '../../../components/Txt';
import { nextRound, progressOf, roundsOf, withPlan } from '../../../domain';
import { countedMatches } from '../../../utils/format';
import RoundList from '../../session/components/RoundList';
import { markMatch, replanSession } from '../../session/sessionActions';
import { useSession } from '../../session/useSession';
import { usePlan } from '../usePlan';

const withRoundOnCourt = (session, round) => ({
  ...session,
  matches: session.matches.map(match =>
    match.round === round && match.state === 'scheduled'
      ? { ...match, state: 'inProgress' }
      : match,
  ),
});

const changedRounds = (before, after) => {
  const changed = new Set(xor(before.matches, after.matches).map(match => match.round));
  return roundsOf(after).filter(({ round }) => changed.has(round));
};

const ChangePreviewScreen = ({ navigation, route }) => {
  const { sessionId, change, headline } = route.params;
  const dispatch = useDispatch();
  const live = useSession(sessionId);
  // Once applied, the screen keeps what it showed, or it would plan the change a second time.
  const [appliedTo, setAppliedTo] = useState(null);
  const [roundOnCourt, setRoundOnCourt] = useState(null);
  const session = appliedTo ?? live;
  const before = useMemo(() => withRoundOnCourt(session, roundOnCourt), [session, roundOnCourt]);
  const planned = usePlan(before, change);
  const plan = planned?.plan;
  const after = useMemo(() => (plan ? withPlan(before, plan) : before), [before, plan]);
  const rounds = useMemo(() => changedRounds(before, after), [before, after]);
  const upcoming = roundOnCourt ?? nextRound(session.matches);

  const apply = () => {
    if (!navigation.isFocused()) return;
    setAppliedTo(session);
    for (const { id, round } of session.matches) {
      if (round === roundOnCourt) dispatch(markMatch(sessionId, id, true));
    }
    showToast(dispatch(replanSession(sessionId, planned)).error ?? 'Schedule updated');
    navigation.goBack();
  };

  const header = (
    <>
      <Card marked={!planned?.error}>
        <Txt kind="heading">{headline}</Txt>
        {planned?.error && <Problem text={planned.error} />}
        {planned?.error && <Txt tone="muted">Nothing has changed.</Txt>}
        {plan && (
          <Txt>
            {countedMatches(progressOf(after.matches).remaining)} will remain. Matches that have
            started stay as they are.{rounds.length > 0 && ' These rounds change:'}
          </Txt>
        )}
      </Card>
      {change.kind !== 'swap' && session.matches.some(match => match.round === upcoming) && (
        <Toggle
          label={`Round ${upcoming} is already on court`}
          hint="Leave it as it is and mark it in progress"
          value={roundOnCourt !== null}
          onChange={onCourt => setRoundOnCourt(onCourt ? upcoming : null)}
        />
      )}
      {!planned && <LoadingCards label="Planning the rounds" />}
    </>
  );

  return (
    <Screen
      title="Preview change"
      footer={<Button title="Apply" busy={!planned} disabled={!plan} onPress={apply} />}
    >
      <RoundList session={after} rounds={rounds} header={header} />
    </Screen>
  );
};

export default ChangePreviewScreen;
