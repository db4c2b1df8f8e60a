import MenuItem from '../../../components/MenuItem';
import { openSheet } from '../../../components/overlay/overlays';
import CountSheet from './CountSheet';
import LatecomerSheet from './LatecomerSheet';
import PresenceSheet from './PresenceSheet';

const ChangeMenuItems = ({ session }) => {
  const fixed = session.pairing === 'fixed';
  const item = (icon, title, ChangeSheet, props) => (
    <MenuItem
      icon={icon}
      title={title}
      onPress={() => openSheet(<ChangeSheet title={title} session={session} {...props} />)}
    />
  );
  return (
    <>
      {item('account-plus-outline', fixed ? 'Add a pair' : 'Add a latecomer', LatecomerSheet)}
      {item('account-clock-outline', 'Rest, leave or return', PresenceSheet)}
      {item('view-grid-outline', 'Change courts', CountSheet, { kind: 'courts' })}
      {!fixed && item('repeat', 'Add or drop rounds', CountSheet, { kind: 'rounds' })}
    </>
  );
};

export default ChangeMenuItems;
