import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../../components/Avatar';
import Card from '../../../../components/Card';
import Txt from '../../../../components/Txt';
import { matchCountOf } from '../../../../domain';
import { color, layout, radius, size, space } from '../../../../theme/theme';
import { countedMatches, formatDate, formatRate, formatRecord } from '../../../../utils/format';
import { formatPlacing } from '../../wording';
import RankMark from '../RankMark';

/** A titled record, with its win rate as a bar. `children` go before the title. */
const RecordRow = ({ title, details, record, onPress, children }) => {
  const [score, rate] = [formatRecord(record), formatRate(record.winRate)];
  return (
    <Card label={[title, ...details, score, rate].join(', ')} onPress={onPress} style={styles.row}>
      {children}
      <View style={layout.fill}>
        <Txt kind="strong">{title}</Txt>
        <Txt tone="muted">{details.join(' · ')}</Txt>
        <View style={styles.track}>
          <View style={[styles.bar, { width: rate }]} />
        </View>
      </View>
      <View style={styles.figures}>
        <Txt kind="heading" tone="accent">
          {rate}
        </Txt>
        <Txt kind="label">{score}</Txt>
      </View>
    </Card>
  );
};

export const SessionRow = memo(({ point, onPress }) => {
  const date = formatDate(point.finishedAt);
  return (
    <RecordRow
      title={point.name}
      details={date === point.name ? [formatPlacing(point)] : [formatPlacing(point), date]}
      record={point}
      onPress={() => onPress(point.sessionId)}
    >
      <RankMark row={point} />
    </RecordRow>
  );
});

export const RivalRow = memo(({ row, person, onPress }) => (
  <RecordRow
    title={person.label}
    details={[countedMatches(matchCountOf(row))]}
    record={row}
    onPress={() => onPress(row.id)}
  >
    <Avatar name={person.name} />
  </RecordRow>
));

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md },
  figures: { alignItems: 'flex-end', minWidth: size.button },
  track: { marginTop: space.xs, borderRadius: radius.round, backgroundColor: color.well },
  bar: { height: space.xs, borderRadius: radius.round, backgroundColor: color.accent },
});
