import xor from 'lodash/xor';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import { openSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { arrivalOf, newEntrant, newPair } from '../../../domain';
import { formatSide, POSITION_NAMES } from '../../../utils/format';
import PlayerPicker from '../../roster/components/PlayerPicker';
import PlayerSheet from '../../roster/components/PlayerSheet';
import { selectRoster } from '../../roster/rosterSlice';
import { usePropose } from '../usePropose';

const NumberedArrival = ({ title, session, onJoin }) => {
  const [position, setPosition] = useState('either');
  const fixed = session.pairing === 'fixed';
  const { label } = fixed
    ? newPair(session.pairs.length + 1, [], session.mode)
    : newEntrant(session.entrants.length + 1, {});
  const players = (fixed ? ['back', 'front'] : [position]).map(role => ({ position: role }));
  return (
    <Sheet title={title} footer={<Button title="Preview" onPress={() => onJoin(players, label)} />}>
      <Txt kind="input">They will be {label}.</Txt>
      {session.positionSplit && !fixed && (
        <Choice label="Position" options={POSITION_NAMES} value={position} onChange={setPosition} />
      )}
    </Sheet>
  );
};

const NamedArrival = ({ title, session, onJoin, firstPicks = [] }) => {
  const roster = useSelector(selectRoster);
  const needed = session.pairing === 'fixed' ? 2 : 1;
  const [pickedIds, setPickedIds] = useState(firstPicks.slice(-needed));
  const [positions, setPositions] = useState({});
  const absent = roster.filter(
    ({ id }) => !session.entrants.some(({ playerId }) => playerId === id),
  );
  const picked = absent
    .filter(player => pickedIds.includes(player.id))
    .map(player => ({ ...player, position: positions[player.id] ?? player.position }));

  const comeBack = ([added]) =>
    openSheet(
      <LatecomerSheet title={title} session={session} firstPicks={[...pickedIds, added.id]} />,
    );
  const join = () => onJoin(picked.map(arrivalOf), formatSide(picked.map(player => player.name)));

  return (
    <Sheet
      title={title}
      footer={<Button title="Preview" disabled={picked.length < needed} onPress={join} />}
    >
      <Txt tone="muted">
        {absent.length
          ? `Pick ${needed === 1 ? 'who has arrived' : 'the two who have arrived'}.`
          : 'Everyone on your roster is already in this session.'}
      </Txt>
      <PlayerPicker
        players={absent}
        pickedIds={pickedIds}
        onToggle={id => setPickedIds(xor(pickedIds, [id]).slice(-needed))}
      />
      {session.positionSplit &&
        picked.map(({ id, name, position }) => (
          <Choice
            key={id}
            label={`Position for ${name}`}
            options={POSITION_NAMES}
            value={position}
            onChange={chosen => setPositions({ ...positions, [id]: chosen })}
          />
        ))}
      <Button
        kind="quiet"
        icon="account-plus-outline"
        title="New player"
        onPress={() => openSheet(<PlayerSheet onSaved={comeBack} />)}
      />
    </Sheet>
  );
};

const LatecomerSheet = props => {
  const propose = usePropose(props.session.id);
  const Arrival = props.session.mode === 'simple' ? NumberedArrival : NamedArrival;
  const join = (players, name) => propose({ kind: 'join', players }, `${name} will join`);
  return <Arrival {...props} onJoin={join} />;
};

export default LatecomerSheet;
