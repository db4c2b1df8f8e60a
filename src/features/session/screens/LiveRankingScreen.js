import { useCallback, useMemo } from 'react';
import List from '../../../components/List';
import { openSheet } from '../../../components/overlay/overlays';
import Podium from '../../../components/ranking/Podium';
import RankingRow from '../../../components/ranking/RankingRow';
import Txt from '../../../components/Txt';
import { isDone, labelledRanking } from '../../../domain';
import EntrantSheet from '../components/EntrantSheet';

const LiveRankingScreen = ({ session, selfId }) => {
  const sessionId = session.id;
  const rows = useMemo(
    () => labelledRanking(session).map(row => ({ ...row, id: row.entityId })),
    [session],
  );
  const openRow = useCallback(
    row => openSheet(<EntrantSheet sessionId={sessionId} entrantId={row.entrantIds[0]} />),
    [sessionId],
  );
  return (
    <List
      data={rows}
      // By place, so that a new order rewrites rows and makes none.
      keyExtractor={(row, place) => String(place)}
      renderItem={({ item }) => (
        <RankingRow row={item} marked={item.entrantIds.includes(selfId)} onPress={openRow} />
      )}
      ListHeaderComponent={
        <>
          <Podium rows={rows} onPress={openRow} />
          <Txt tone="muted">
            {session.matches.some(isDone)
              ? 'By wins, then win rate, point difference and head-to-head'
              : 'No results yet. Tap a match in Schedule to enter one.'}
          </Txt>
        </>
      }
    />
  );
};

export default LiveRankingScreen;
