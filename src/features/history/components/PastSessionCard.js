import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import { medalOf } from '../../../components/ranking/medals';
import Txt from '../../../components/Txt';
import { finalStandings } from '../../../domain';
import { color, layout, radius, size, space, textScale } from '../../../theme/theme';
import { formatDate, formatRecord } from '../../../utils/format';
import { formatOrdinal, formatTurnout } from '../wording';
import RankMark from './RankMark';

// Three, and room for one shared rank.
const MOST_LINES = 4;

const Placing = ({ row, sought }) => (
  <View style={layout.row}>
    <RankMark row={row} />
    <Txt kind="input" tone={sought ? 'accent' : 'text'} style={layout.fill}>
      {row.label}
    </Txt>
    <Txt kind="input" tone={sought ? 'accent' : 'muted'}>
      {formatRecord(row)}
    </Txt>
  </View>
);

/** A finished session with its top three, and the placing of the player `soughtId`. */
const PastSessionCard = ({ summary, people, soughtId, onPress }) => {
  const { sessionId, name, finishedAt } = summary;
  const standings = finalStandings(summary, people);
  const isSought = row => row.playerIds.includes(soughtId);
  const medallists = standings.filter(medalOf);
  const leaders = medallists.slice(0, MOST_LINES);
  const shown = standings.filter(row => leaders.includes(row) || isSought(row));
  const more = medallists.filter(row => !shown.includes(row)).length;
  const note = medallists.length ? more > 0 && `+${more} more on the podium` : 'No results';
  const spoken = [
    ...[name, formatDate(finishedAt), formatTurnout(summary)],
    ...shown.map(row => `${formatOrdinal(row.rank)} ${row.label} ${formatRecord(row)}`),
    note,
  ];
  return (
    <Card label={spoken.filter(Boolean).join(', ')} onPress={() => onPress(sessionId)}>
      <View style={styles.head}>
        <View style={styles.day}>
          <Txt kind="caption" tone="accent" maxFontSizeMultiplier={textScale.bar}>
            {format(finishedAt, 'EEE')}
          </Txt>
          <Txt kind="heading" maxFontSizeMultiplier={textScale.bar}>
            {format(finishedAt, 'd')}
          </Txt>
        </View>
        <Captioned title={name} caption={formatTurnout(summary)} />
      </View>
      {shown.map(row => (
        <Placing key={row.id} row={row} sought={isSought(row)} />
      ))}
      {note && <Txt tone="muted">{note}</Txt>}
    </Card>
  );
};

const styles = StyleSheet.create({
  head: {
    ...layout.row,
    gap: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: color.line,
  },
  day: {
    alignItems: 'center',
    minWidth: size.touch,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: color.accentWash,
  },
});

export default memo(PastSessionCard);
