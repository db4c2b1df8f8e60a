import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/Card';
import StatBoxes from '../../../../components/StatBoxes';
import Txt from '../../../../components/Txt';
import { matchCountOf, streakOf } from '../../../../domain';
import { color, font, layout, radius, space } from '../../../../theme/theme';
import { counted, countedMatches, formatDiff, formatRecord } from '../../../../utils/format';
import { formatOrdinal } from '../../wording';
import RankMark from '../RankMark';

const FORM_MATCHES = 10;

const RecentForm = ({ outcomes }) => {
  const recent = outcomes.slice(-FORM_MATCHES);
  const wins = recent.filter(Boolean).length;
  const streak = streakOf(outcomes);
  const run =
    streak.length > 2 ? ` · ${streak.won ? 'won' : 'lost'} ${streak.length} in a row` : '';
  const line = `Won ${wins} of the last ${countedMatches(recent.length)}${run}`;
  const spoken = recent.map(won => (won ? 'won' : 'lost')).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`Recent form. ${line}. Oldest first: ${spoken}`}
      style={layout.stack}
    >
      <View style={layout.row}>
        <Txt kind="strong" style={layout.fill}>
          Recent form
        </Txt>
        <Txt kind="caption" tone="muted">
          Oldest to latest
        </Txt>
      </View>
      <View style={styles.close}>
        {recent.map((won, index) => (
          <Txt
            key={index}
            tone={won ? 'onAccent' : 'muted'}
            centered
            allowFontScaling={false}
            style={[styles.outcome, won && styles.won]}
          >
            {won ? 'W' : 'L'}
          </Txt>
        ))}
      </View>
      <Txt tone="muted">{line}</Txt>
    </View>
  );
};

const Medals = ({ points }) => {
  const tally = [1, 2, 3].map(rank => [rank, points.filter(point => point.rank === rank).length]);
  const spoken = tally.map(([rank, count]) => `${formatOrdinal(rank)} ${counted(count, 'time')}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`Podiums: ${spoken.join(', ')}`}
      style={styles.medals}
    >
      <Txt kind="strong" style={styles.title}>
        Podiums
      </Txt>
      {tally.map(([rank, count]) => (
        <View key={rank} style={styles.close}>
          <RankMark row={{ rank }} />
          <Txt kind="label">×{count}</Txt>
        </View>
      ))}
    </View>
  );
};

/** A player's whole record, and their latest matches. */
const RecordCard = ({ trend, outcomes }) => (
  <Card style={styles.card}>
    <StatBoxes
      stats={{
        Matches: matchCountOf(trend),
        'W-L': formatRecord(trend),
        'Point diff': formatDiff(trend.pointDiff),
      }}
    />
    <Medals points={trend.points} />
    <RecentForm outcomes={outcomes} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: space.md },
  medals: { ...layout.wrap, columnGap: space.md },
  title: { flexGrow: 1 },
  close: { ...layout.row, gap: space.xs },
  outcome: {
    flex: 1,
    maxWidth: space.xxl,
    lineHeight: space.xl + space.xs,
    overflow: 'hidden',
    borderRadius: radius.badge,
    fontFamily: font.bold,
    backgroundColor: color.well,
  },
  won: { backgroundColor: color.good },
});

export default RecordCard;
