import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import List from '../../../../components/List';
import Txt from '../../../../components/Txt';
import { playerRivals } from '../../../../domain';
import { layout } from '../../../../theme/theme';
import { selectPeople, selectSummaries } from '../../historySelectors';
import { useOpen } from '../../useOpen';
import { formatShortOf } from '../../wording';
import ViewTabs from '../ViewTabs';
import ChartCard from './ChartCard';
import RecordCard from './RecordCard';
import Standouts from './Standouts';
import { RivalRow, SessionRow } from './TrendRows';
import Verdict from './Verdict';

const VIEWS = { sessions: 'Sessions', partners: 'Partners', opponents: 'Opponents' };
const ORDERS = {
  sessions: 'Newest first',
  partners: 'Record with each partner, best first',
  opponents: 'Record against each opponent, best first',
};

/** All that the history says about a player whose `trend` has at least one point. */
const TrendDetails = ({ playerId, trend }) => {
  const open = useOpen();
  const summaries = useSelector(selectSummaries);
  const people = useSelector(selectPeople);
  const [view, setView] = useState('sessions');
  // What is below the chart takes a pass over every match, so the chart does not wait for it.
  const [charted, setCharted] = useState(false);
  const rivals = useMemo(
    () => (charted ? playerRivals(summaries, playerId) : null),
    [charted, summaries, playerId],
  );
  const sessions = useMemo(() => [...trend.points].reverse(), [trend]);
  const { rows, minimum } = rivals?.[view] ?? { rows: sessions };

  const renderSession = ({ item }) => <SessionRow point={item} onPress={open.session} />;
  const renderRival = ({ item, index }) => (
    <View style={layout.stack}>
      {!item.rank && rows[index - 1].rank && (
        <Txt kind="label" tone="muted">
          {formatShortOf(minimum)}
        </Txt>
      )}
      <RivalRow row={item} person={people.get(item.id)} onPress={open.trend} />
    </View>
  );

  return (
    <List
      data={rivals ? rows : []}
      onLayout={() => setCharted(true)}
      keyExtractor={item => `${view} ${item.sessionId ?? item.id}`}
      renderItem={view === 'sessions' ? renderSession : renderRival}
      // The header alone fills the first screen.
      initialNumToRender={1}
      windowSize={5}
      ListHeaderComponent={
        <>
          <Verdict trend={trend} />
          <ChartCard trend={trend} onOpenSession={open.session} />
          {rivals && (
            <>
              <Standouts rivals={rivals} people={people} onPress={open.trend} />
              <RecordCard trend={trend} outcomes={rivals.outcomes} />
              <ViewTabs views={VIEWS} value={view} onChange={setView} />
              <Txt tone="muted">{ORDERS[view]}</Txt>
            </>
          )}
        </>
      }
    />
  );
};

export default TrendDetails;
