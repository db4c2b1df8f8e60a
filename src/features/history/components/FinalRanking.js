import { useCallback } from 'react';
import List from '../../../components/List';
import MenuItem from '../../../components/MenuItem';
import { closeSheet, openSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Podium from '../../../components/ranking/Podium';
import RankingRow from '../../../components/ranking/RankingRow';
import Txt from '../../../components/Txt';
import { formatKind } from '../../../utils/format';
import { useOpen } from '../useOpen';
import { formatTurnout } from '../wording';

const PairSheet = ({ members, onChoose }) => (
  <Sheet title="Whose trend?">
    {members.map(({ id, label }) => (
      <MenuItem
        key={id}
        icon="chart-line"
        title={label}
        onPress={() => {
          closeSheet();
          onChoose(id);
        }}
      />
    ))}
  </Sheet>
);

/** The `rows` from `finalStandings`. A named player, or either one of a pair, opens their trend. */
const FinalRanking = ({ summary, rows, people }) => {
  const open = useOpen();
  const openRow = useCallback(
    ({ playerIds }) => {
      if (playerIds.length === 1) return open.trend(playerIds[0]);
      const members = playerIds.map(id => people.get(id));
      return openSheet(<PairSheet members={members} onChoose={open.trend} />);
    },
    [open, people],
  );
  return (
    <List
      data={rows}
      renderItem={({ item }) => (
        <RankingRow row={item} onPress={item.playerIds.length ? openRow : undefined} />
      )}
      ListHeaderComponent={
        <>
          <Podium rows={rows} onPress={summary.mode === 'detailed' ? openRow : undefined} />
          <Txt tone="muted" centered>{`${formatTurnout(summary)}\n${formatKind(summary)}`}</Txt>
        </>
      }
    />
  );
};

export default FinalRanking;
