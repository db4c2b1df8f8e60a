import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { closeSheet, openSheet } from '../../../components/overlay/overlays';
import Screen from '../../../components/Screen';
import { finalStandings } from '../../../domain';
import { formatDate } from '../../../utils/format';
import FinalRanking from '../components/FinalRanking';
import HistoryLoading from '../components/HistoryLoading';
import PastSessionMenu from '../components/PastSessionMenu';
import Results from '../components/Results';
import ViewTabs from '../components/ViewTabs';
import { selectHistoryLoaded, selectPeople, selectSummary } from '../historySelectors';
import ShareSheet from '../transfer/ShareSheet';
import { formatTurnout } from '../wording';

const VIEWS = { ranking: 'Final ranking', results: 'Results' };

const PastSession = ({ summary }) => {
  const people = useSelector(selectPeople);
  const [view, setView] = useState('ranking');
  const rows = useMemo(() => finalStandings(summary, people), [summary, people]);
  const { name, finishedAt } = summary;
  // A session that was given no name is already called by its date.
  const date = name !== formatDate(finishedAt) && formatDate(finishedAt);
  const share = () => {
    const subtitle = [date, formatTurnout(summary)].filter(Boolean).join(' · ');
    openSheet(<ShareSheet title={name} subtitle={subtitle} rows={rows} time={finishedAt} />);
  };
  return (
    <Screen
      title={name}
      subtitle={date}
      actions={
        <IconButton
          icon="dots-vertical"
          label="Manage session"
          onPress={() => openSheet(<PastSessionMenu summary={summary} />)}
        />
      }
      footer={<Button title="Share ranking" icon="share-variant" onPress={share} />}
    >
      <ViewTabs views={VIEWS} value={view} onChange={setView} />
      {view === 'ranking' ? (
        <FinalRanking summary={summary} rows={rows} people={people} />
      ) : (
        <Results summary={summary} people={people} />
      )}
    </Screen>
  );
};

/** Waits for a summary that is still being read, and steps back from one that was deleted. */
const Missing = ({ navigation }) => {
  const gone = useSelector(selectHistoryLoaded);
  const focused = useIsFocused();
  useEffect(() => {
    if (!gone || !focused) return;
    closeSheet();
    if (navigation.isFocused()) navigation.goBack();
  }, [gone, focused, navigation]);
  return <Screen title="Session">{!gone && <HistoryLoading />}</Screen>;
};

const PastSessionScreen = ({ navigation, route }) => {
  const summary = useSelector(state => selectSummary(state, route.params.sessionId));
  return summary ? <PastSession summary={summary} /> : <Missing navigation={navigation} />;
};

export default PastSessionScreen;
