import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/Card';
import Txt from '../../../../components/Txt';
import { bestPartnerOf, toughestOpponentOf } from '../../../../domain';
import { layout } from '../../../../theme/theme';
import { formatRate, formatRecord } from '../../../../utils/format';

const STANDOUTS = [
  { title: 'Best partner', tone: 'good', word: 'together', find: bestPartnerOf },
  { title: 'Toughest opponent', tone: 'warn', word: 'against', find: toughestOpponentOf },
];

/** The answer to "with whom?": the two ends of the lists of partners and opponents. */
const Standouts = ({ rivals, people, onPress }) => (
  <View style={styles.pair}>
    {STANDOUTS.map(({ title, tone, word, find }) => {
      const row = find(rivals);
      if (!row) return null;
      const { label } = people.get(row.id);
      const line = `${formatRate(row.winRate)} · ${formatRecord(row)} ${word}`;
      return (
        <Card
          key={title}
          label={`${title}: ${label}, ${line}`}
          onPress={() => onPress(row.id)}
          style={styles.card}
        >
          <Txt kind="caption" tone={tone}>
            {title}
          </Txt>
          <Txt kind="heading">{label}</Txt>
          <Txt kind="caption" tone="muted">
            {line}
          </Txt>
        </Card>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  pair: { ...layout.row, alignItems: 'stretch' },
  card: { ...layout.fill, gap: 0 },
});

export default Standouts;
