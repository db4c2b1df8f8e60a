import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import { openSheet } from '../../../components/overlay/overlays';
import SectionTitle from '../../../components/SectionTitle';
import Txt from '../../../components/Txt';
import { layout } from '../../../theme/theme';
import PasteSheet from '../../roster/components/PasteSheet';
import PlayerPicker from '../../roster/components/PlayerPicker';
import PlayerSheet from '../../roster/components/PlayerSheet';
import { playersCheckedIn, playersCheckedOut } from '../setupSlice';
import PositionsSheet from './PositionsSheet';

const CheckIn = ({ draft: { roster, players, playerIds, positionSplit } }) => {
  const dispatch = useDispatch();
  const checkIn = arrivals => dispatch(playersCheckedIn(arrivals.map(player => player.id)));
  const toggle = id =>
    dispatch((playerIds.includes(id) ? playersCheckedOut : playersCheckedIn)([id]));
  const everyone = players.length === roster.length;
  const opener = (title, icon, sheet) => (
    <Button kind="quiet" title={title} icon={icon} onPress={() => openSheet(sheet)} />
  );
  return (
    <View style={layout.stack}>
      <SectionTitle title="Who is playing?">
        {roster.length > 0 && (
          <Button
            kind="quiet"
            title={everyone ? 'Select none' : 'Select all'}
            onPress={() => (everyone ? dispatch(playersCheckedOut(playerIds)) : checkIn(roster))}
          />
        )}
      </SectionTitle>
      {!roster.length && <Txt tone="muted">Your roster is empty. Those you add here join it.</Txt>}
      <PlayerPicker
        players={roster}
        pickedIds={playerIds}
        showPositions={positionSplit}
        onToggle={toggle}
      />
      <View style={layout.wrap}>
        {opener('New player', 'account-plus-outline', <PlayerSheet onSaved={checkIn} />)}
        {opener('Paste a list', 'content-paste', <PasteSheet onCheckIn={checkIn} />)}
        {positionSplit &&
          players.length > 0 &&
          opener('Positions', 'swap-vertical', <PositionsSheet />)}
      </View>
    </View>
  );
};

export default CheckIn;
