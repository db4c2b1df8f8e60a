import findLastIndex from 'lodash/findLastIndex';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Choice from '../../../components/Choice';
import EmptyState from '../../../components/EmptyState';
import Txt from '../../../components/Txt';
import { periodsOf } from '../../../domain';
import { space } from '../../../theme/theme';
import { selectSummaries } from '../historySelectors';
import { formatPeriod, formatVolume } from '../wording';
import Pager from './Pager';
import SeasonTable from './SeasonTable';

const SPANS = { month: 'Month', year: 'Year', all: 'All time' };

const hasNamedResults = ({ mode, matches }) => mode === 'detailed' && matches.length > 0;

/** The season table, for a month, a year or all time. Periods without results are skipped. */
const Seasons = () => {
  const summaries = useSelector(selectSummaries);
  const [span, setSpan] = useState('all');
  // A moment rather than an index, so that going from a year to months stays within that year.
  const [moment, setMoment] = useState(Infinity);
  const periods = useMemo(
    () => periodsOf(summaries.filter(hasNamedResults), span).reverse(),
    [summaries, span],
  );
  if (!periods.length) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="No season yet"
        line="Finish a detailed session with results, and its named players are ranked here."
      />
    );
  }
  const index = Math.max(
    0,
    findLastIndex(periods, ({ start }) => start <= moment),
  );
  const period = periods[index];
  const title = formatPeriod(period.start, span);
  return (
    <SeasonTable title={title} summaries={period.summaries}>
      <Choice bare label="Period" options={SPANS} value={span} onChange={setSpan} />
      <Pager
        noun={span}
        index={index}
        count={periods.length}
        onChange={to => setMoment(periods[to].summaries[0].finishedAt)}
      >
        <View style={styles.period}>
          <Txt kind="heading" role="heading" aria-level={2} centered>
            {title}
          </Txt>
          <Txt kind="caption" tone="muted" centered>
            {formatVolume(period.summaries)}
          </Txt>
        </View>
      </Pager>
    </SeasonTable>
  );
};

const styles = StyleSheet.create({ period: { paddingVertical: space.sm } });

export default Seasons;
