import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import SearchField from '../../../components/SearchField';
import SectionTitle from '../../../components/SectionTitle';
import Txt from '../../../components/Txt';
import { periodsOf, searchHistory } from '../../../domain';
import { layout, space } from '../../../theme/theme';
import { counted } from '../../../utils/format';
import { selectPeople, selectSummaries } from '../historySelectors';
import { useOpen } from '../useOpen';
import { formatPeriod } from '../wording';
import PastSessionCard from './PastSessionCard';

const PLAYERS_OFFERED = 4;

const keyOf = item => item.sessionId ?? `month ${item.start}`;

const MonthTitle = ({ month }) => (
  <SectionTitle title={formatPeriod(month.start, 'month')}>
    <Txt tone="muted">{counted(month.summaries.length, 'session')}</Txt>
  </SectionTitle>
);

/** Finished sessions by month. A search narrows them, and offers the trends of those it names. */
const PastSessions = () => {
  const open = useOpen();
  const summaries = useSelector(selectSummaries);
  const people = useSelector(selectPeople);
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchHistory(summaries, people, query), [summaries, people, query]);
  const items = useMemo(
    () => periodsOf(found.summaries, 'month').flatMap(month => [month, ...month.summaries]),
    [found],
  );
  const soughtId = found.players[0]?.id;

  const renderItem = ({ item }) =>
    item.sessionId ? (
      <PastSessionCard summary={item} people={people} soughtId={soughtId} onPress={open.session} />
    ) : (
      <MonthTitle month={item} />
    );

  const trends = found.players.slice(0, PLAYERS_OFFERED).map(({ id, label }) => (
    <Button
      key={id}
      kind="quiet"
      icon="chart-line"
      title={`${label}’s trend`}

      onPress={() => open.trend(id)}
      style={styles.trend}
    />
  ));

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search sessions or players" value={query} onChange={setQuery} />
      </View>
      <List
        // A new search starts at the top, and draws only its first screenful.
        key={query}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={5}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={trends.length > 0 && <View style={layout.wrap}>{trends}</View>}
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            title="No sessions found"
            line="Try part of a session’s name or a player’s."
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  trend: { maxWidth: '100%' },
});

export default PastSessions;
