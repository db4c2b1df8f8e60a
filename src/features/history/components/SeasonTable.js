import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Choice from '../../../components/Choice';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import { openSheet } from '../../../components/overlay/overlays';
import Podium from '../../../components/ranking/Podium';
import Stepper from '../../../components/Stepper';
import Txt from '../../../components/Txt';
import { mostMatchesIn } from '../../../domain';
import { layout, space } from '../../../theme/theme';
import { countedMatches } from '../../../utils/format';
import ShareSheet from '../transfer/ShareSheet';
import { useOpen } from '../useOpen';
import { useSeason } from '../useSeason';
import { figuresOf, formatShortOf, formatVolume } from '../wording';
import { TableHead, TableRow, useColumns } from './Table';

const ORDERS = { wins: 'By wins', winRate: 'By win rate' };

const aboveKeyboard = props => <KeyboardAwareScrollView bottomOffset={space.xl} {...props} />;

/** The named players of `summaries`, ranked. `children` are the controls that chose those. */
const SeasonTable = ({ title, summaries, children }) => {
  const open = useOpen();
  const [order, setOrder] = useState('wins');
  // By period: a year's minimum would leave a month with nobody ranked.
  const [minimums, setMinimums] = useState({});
  const { rows, minimum } = useSeason(summaries, order, minimums[title]);
  const columns = useColumns(rows, order);
  const ranked = rows.filter(row => row.rank);
  const most = mostMatchesIn(rows);

  const share = () => {
    const rule = order === 'wins' ? 'by wins' : `by win rate, from ${countedMatches(minimum)}`;
    openSheet(
      <ShareSheet
        title={`Season table: ${title}`}
        subtitle={`${formatVolume(summaries)} · ${rule}`}
        rows={ranked}
        order={order}
        time={summaries[0].finishedAt}
      />,
    );
  };

  const renderItem = ({ item, index }) => (
    <>
      {index === ranked.length && (
        <Txt kind="label" tone="muted" style={styles.divide}>
          {formatShortOf(minimum)}
        </Txt>
      )}
      <TableRow row={item} columns={columns} onPress={open.trend} />
    </>
  );

  const header = (
    <>
      {children}
      <Podium
        rows={ranked}
        figure={row => figuresOf(row)[order]}
        onPress={row => open.trend(row.id)}
      />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Choice bare label="Order" options={ORDERS} value={order} onChange={setOrder} />
        </View>
        <IconButton
          icon="share-variant"
          tone="accent"
          label="Share season table"
          disabled={!ranked.length}
          onPress={share}
        />
      </View>
      {order === 'winRate' && (
        <Stepper
          label="Minimum matches"
          value={minimum}
          limits={{ min: 1, max: most }}
          problem={minimum > most && `Nobody has played more than ${countedMatches(most)}`}
          onChange={count => setMinimums({ ...minimums, [title]: count })}
        />
      )}
      <TableHead columns={columns} />
    </>
  );

  return (
    <List
      data={rows}
      renderItem={renderItem}
      renderScrollComponent={aboveKeyboard}
      ListHeaderComponent={header}
      contentContainerStyle={styles.table}
    />
  );
};

const styles = StyleSheet.create({
  table: { ...layout.list, gap: 0, paddingTop: space.md },
  divide: { paddingTop: space.lg, paddingBottom: space.sm },
});

export default SeasonTable;
