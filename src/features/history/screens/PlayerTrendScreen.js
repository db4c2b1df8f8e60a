import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { playerTrend } from '../../../domain';
import { counted } from '../../../utils/format';
import HistoryLoading from '../components/HistoryLoading';
import TrendDetails from '../components/trend/TrendDetails';
import { selectHistoryLoaded, selectPeople, selectSummaries } from '../historySelectors';
import { formatPeriod } from '../wording';

const NO_TREND = (
  <EmptyState
    icon="chart-line"
    title="No results yet"
    line="Their trend starts when a session in which they played is finished."
  />
);

const spanOf = points =>
  `${counted(points.length, 'session')} since ${formatPeriod(points[0].finishedAt, 'month')}`;

const PlayerTrendScreen = ({ route }) => {
  const { playerId } = route.params;
  const loaded = useSelector(selectHistoryLoaded);
  const summaries = useSelector(selectSummaries);
  // Someone in a joined session is unknown here until one of their sessions is finished.
  const person = useSelector(selectPeople).get(playerId);
  const trend = useMemo(() => playerTrend(summaries, playerId), [summaries, playerId]);
  const played = trend.points.length > 0;
  const content = played ? <TrendDetails playerId={playerId} trend={trend} /> : NO_TREND;
  return (
    <Screen
      title={person?.label ?? 'Player trend'}
      subtitle={loaded && played && spanOf(trend.points)}
    >
      {loaded ? content : <HistoryLoading />}
    </Screen>
  );
};

export default PlayerTrendScreen;
