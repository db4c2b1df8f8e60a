import { useDispatch, useSelector } from 'react-redux';
import MenuItem from '../../../components/MenuItem';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { selectClub } from '../historySelectors';
import { backUp, restore } from './backupActions';
import ExportItems from './ExportItems';

const TransferMenu = () => {
  const dispatch = useDispatch();
  const { players, summaries } = useSelector(selectClub);
  const run = action => () => {
    closeSheet();
    dispatch(action());
  };
  return (
    <Sheet title="Backup and export">
      <Txt tone="muted">
        There is no account to sign back in to. Keep a backup somewhere other than this phone.
      </Txt>
      <MenuItem
        icon="tray-arrow-up"
        title="Back up"
        caption="Roster and history in one file"
        disabled={!players.length && !summaries.length}
        onPress={run(backUp)}
      />
      <MenuItem
        icon="backup-restore"
        title="Restore a backup"
        caption="Adds what this phone is missing"
        onPress={run(restore)}
      />
      {summaries.length > 0 && <ExportItems summaries={summaries} time={Date.now()} />}
    </Sheet>
  );
};

export default TransferMenu;
