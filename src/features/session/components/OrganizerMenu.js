import { useDispatch } from 'react-redux';
import MenuItem from '../../../components/MenuItem';
import { closeSheet, openSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import ChangeMenuItems from '../../changes/components/ChangeMenuItems';
import { confirmDelete } from '../confirmations';
import { useFinish } from '../useFinish';
import { useSession } from '../useSession';
import RenameSheet from './RenameSheet';

const OrganizerMenu = ({ sessionId }) => {
  const dispatch = useDispatch();
  const session = useSession(sessionId);
  const finish = useFinish(session);
  const closing = then => () => {
    closeSheet();
    then();
  };
  return (
    <Sheet title="Manage session">
      {session.status === 'active' && (
        <>
          <ChangeMenuItems session={session} />
          <MenuItem
            icon="pencil-outline"
            title="Edit name"
            onPress={() => openSheet(<RenameSheet session={session} />)}
          />
          <MenuItem icon="flag-checkered" title="Finish session" onPress={closing(finish)} />
        </>
      )}
      <MenuItem
        icon="trash-can-outline"
        title="Delete session"
        danger
        onPress={closing(() => dispatch(confirmDelete(sessionId)))}
      />
    </Sheet>
  );
};

export default OrganizerMenu;
