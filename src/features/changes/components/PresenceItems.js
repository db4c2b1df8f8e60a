import MenuItem from '../../../components/MenuItem';
import { formatSide } from '../../../utils/format';
import { useNamer } from '../../session/useSession';
import { usePropose } from '../usePropose';

/** What the organizer can do about one player's presence, or a fixed pair's. */
const PresenceItems = ({ session, record: { entrantIds, presence } }) => {
  const propose = usePropose(session.id);
  const who = formatSide(useNamer(session)(entrantIds));
  const leave = session.pairing === 'fixed' ? 'Withdraw' : 'Leave';
  const proposal = (title, change) => ({
    title,
    onPress: () => propose({ ...change, entrantIds }, `${who} will ${title.toLowerCase()}`),
  });
  return (
    <>
      {presence === 'here' ? (
        <MenuItem
          icon="seat-outline"
          {...proposal('Rest one round', { kind: 'rest', rounds: 1 })}
        />
      ) : (
        <MenuItem icon="account-arrow-left-outline" {...proposal('Return', { kind: 'return' })} />
      )}
      {presence !== 'left' && (
        <MenuItem
          icon="exit-run"
          caption="Their results stay, and they can return"
          {...proposal(leave, { kind: 'leave' })}
        />
      )}
    </>
  );
};

export default PresenceItems;
