import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLES } from '../domain';
import { color, layout, space } from '../theme/theme';
import { formatScore, formatSide } from '../utils/format';
import Badge from './Badge';
import Card from './Card';
import Txt from './Txt';

const BADGES = {
  inProgress: { text: 'In progress', tone: 'bad', dot: true },
  done: { text: 'Done', tone: 'good' },
  now: { text: 'Now', tone: 'accent' },
  next: { text: 'Next', tone: 'muted' },
};

const Side = ({ names, score, won, kind, withRoles, first }) => (
  <View style={layout.row}>
    <Txt kind={kind} tone={score === null || won ? 'text' : 'muted'} style={layout.fill}>
      {withRoles && names.length === 2
        ? names.flatMap((name, index) => [
            index ? ` & ${name}` : name,
            <Txt key={index} kind="caption" tone="muted">{` ${ROLES[index]}`}</Txt>,
          ])
        : formatSide(names)}
    </Txt>
    {score === null && first && <Txt tone="muted">vs</Txt>}
    {score !== null && (
      <Txt kind="heading" tone={won ? 'accent' : 'muted'}>
        {score}
      </Txt>
    )}
  </View>
);

/**
 * One match. `namesOf` comes from `namerOf`. The match whose `turn` is "now" is drawn to be read
 * at arm's length. `onPress` is given the match.
 */
const MatchCard = ({ match, namesOf, turn, note, mine, withRoles, onPress }) => {
  const { round, court, scoreA, scoreB } = match;
  const [namesA, namesB] = [namesOf(match.sideA), namesOf(match.sideB)];
  const badge = BADGES[match.state] ?? BADGES[turn];
  const look = { kind: turn === 'now' ? 'large' : 'strong', withRoles };
  const spoken = [
    `Round ${round}, court ${court}: ${formatSide(namesA)} vs ${formatSide(namesB)}`,
    scoreA !== null && formatScore(scoreA, scoreB),
    badge?.text,
    note,
    mine && 'your match',
  ];
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={spoken.filter(Boolean).join(', ')}
      marked={mine}
      onPress={onPress && (() => onPress(match))}
      style={styles.card}
    >
      <View style={layout.row}>
        <Txt kind="label" tone={turn === 'now' ? 'accent' : 'muted'} style={layout.fill}>
          Court {court}
        </Txt>
        {mine && <Badge text="You" />}
        {badge && <Badge {...badge} />}
      </View>
      <Side first names={namesA} score={scoreA} won={scoreA > scoreB} {...look} />
      <View style={styles.net} />
      <Side names={namesB} score={scoreB} won={scoreB > scoreA} {...look} />
      {Boolean(note) && <Txt tone="warn">{note}</Txt>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm },
  net: { height: 1, backgroundColor: color.line },
});

export default memo(MatchCard);
