import { useDispatch } from 'react-redux';
import MenuItem from '../../../components/MenuItem';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import { confirmDelete, confirmed } from '../../session/confirmations';
import { summaryRemoved } from '../historySlice';
import ExportItems from '../transfer/ExportItems';

const confirmRemove = sessionId =>
  confirmed(
    {
      title: 'Remove from your history?',
      message: 'Its results leave every trend and table on this phone. The others keep theirs.',
      action: 'Remove',
      danger: true,
    },
    summaryRemoved(sessionId),
  );

const PastSessionMenu = ({ summary }) => {
  const dispatch = useDispatch();
  const [title, confirm] = summary.organizer
    ? ['Delete session', confirmDelete]
    : ['Remove from my history', confirmRemove];
  return (
    <Sheet title="Manage session">
      <ExportItems summaries={[summary]} time={summary.finishedAt} />
      <MenuItem
        icon="trash-can-outline"
        title={title}
        danger
        onPress={() => {
          closeSheet();
          dispatch(confirm(summary.sessionId));
        }}
      />
    </Sheet>
  );
};

export default PastSessionMenu;
