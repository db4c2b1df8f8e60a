import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { openSheet } from '../../../components/overlay/overlays';
import Screen from '../../../components/Screen';
import { space } from '../../../theme/theme';
import { counted } from '../../../utils/format';
import HistoryLoading from '../components/HistoryLoading';
import PastSessions from '../components/PastSessions';
import Seasons from '../components/Seasons';
import ViewTabs from '../components/ViewTabs';
import { selectHistoryLoaded, selectSummaries } from '../historySelectors';
import { restore } from '../transfer/backupActions';
import TransferMenu from '../transfer/TransferMenu';

const VIEWS = { sessions: 'Sessions', season: 'Season table' };

const NoHistory = () => {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon="chart-line"
      title="Finish a session to see history"
      line="Final rankings, win-rate trends and the season table are kept here."
    >
      <Button kind="quiet" title="Restore a backup" onPress={() => dispatch(restore())} />
    </EmptyState>
  );
};

const Views = () => {
  const [view, setView] = useState('sessions');
  return (
    <>
      <ViewTabs views={VIEWS} value={view} onChange={setView} />
      {view === 'sessions' ? <PastSessions /> : <Seasons />}
    </>
  );
};

const HistoryScreen = () => {
  const { length } = useSelector(selectSummaries);
  // A backup or a merge made before the whole history is read would leave sessions out.
  const ready = useSelector(state => selectHistoryLoaded(state) && !state.history.restoring);
  const content = length ? <Views /> : <NoHistory />;
  return (
    <Screen
      root
      title="History"
      subtitle={ready && length > 0 && counted(length, 'finished session')}
      actions={
        <Button
          kind="quiet"
          icon="tray-arrow-up"
          title="Backup"
          style={styles.backup}
          label="Backup and export"
          disabled={!ready}
          onPress={() => openSheet(<TransferMenu />)}
        />
      }
    >
      {ready ? content : <HistoryLoading />}
    </Screen>
  );
};

const styles = StyleSheet.create({ backup: { marginRight: space.md } });

export default HistoryScreen;
