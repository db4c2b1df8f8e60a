import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, layout, radius, space } from '../../theme/theme';
import { formatDiff, formatRate, formatRecord } from '../../utils/format';
import Avatar from '../Avatar';
import Card from '../Card';
import Txt from '../Txt';
import { medalOf } from './medals';

const TIE_BREAKS = {
  wins: 'Ahead on wins',
  winRate: 'Ahead on win rate',
  pointDiff: 'Ahead on point difference',
  headToHead: 'Ahead on head-to-head',
};

/** `row` is a ranking row with an `id` and a `label`. `onPress` is given the row. */
const RankingRow = ({ row, marked, onPress }) => {
  const [record, ...pills] = [
    formatRecord(row),
    formatRate(row.winRate),
    formatDiff(row.pointDiff),
  ];
  const medal = medalOf(row);
  const reason = TIE_BREAKS[row.tieBreak];
  const spoken = [`Rank ${row.rank}`, row.label, record, ...pills, reason].filter(Boolean);
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={spoken.join(', ')}
      marked={marked}
      onPress={onPress && (() => onPress(row))}
      style={layout.row}
    >
      <Txt kind="heading" tone={medal || 'muted'} centered style={styles.rank}>
        {row.rank}
      </Txt>
      <Avatar name={row.label} tone={medal || 'muted'} />
      <View style={styles.middle}>
        <Txt kind="strong">{row.label}</Txt>
        <View style={styles.pills}>
          {pills.map(pill => (
            <Txt key={pill} kind="caption" style={styles.pill}>
              {pill}
            </Txt>
          ))}
          {reason && (
            <Txt kind="caption" tone="muted">
              {reason}
            </Txt>
          )}
        </View>
      </View>
      <Txt kind="large" tone="accent">
        {record}
      </Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  rank: { minWidth: space.xl },
  middle: { ...layout.fill, gap: space.xs },
  pills: { ...layout.wrap, gap: space.xs },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: color.well,
  },
});

export default memo(RankingRow, isEqual);
