import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/Card';
import StatBoxes from '../../../../components/StatBoxes';
import Txt from '../../../../components/Txt';
import { streakOf } from '../../../../domain';
import { color, font, layout, radius, space } from '../../../../theme/theme';
import { countedMatches, formatDiff, formatRecord } from '../../../../utils/format';
import { medalOf } from '../RankMark';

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
      <View style={styles.form}>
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

/** A player's whole record, and their latest matches. */
const RecordCard = ({ trend, outcomes }) => (
  <Card>
    <StatBoxes
      stats={{
        'W-L': formatRecord(trend),
        'Point diff': formatDiff(trend.pointDiff),
        Firsts: trend.points.filter(point => point.rank === 1).length,
        'Top 3': trend.points.filter(medalOf).length,
      }}
    />
    <RecentForm outcomes={outcomes} />
  </Card>
);

const styles = StyleSheet.create({
  form: { ...layout.row, gap: space.xs },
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
