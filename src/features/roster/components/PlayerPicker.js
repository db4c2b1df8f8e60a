import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../../components/Chip';
import SearchField from '../../../components/SearchField';
import Txt from '../../../components/Txt';
import { layout } from '../../../theme/theme';
import { withPosition } from '../../../utils/format';
import { searchPlayers } from '../rosterSlice';

const SEARCH_FROM = 20;
const MOST_SHOWN = 80;

/** Roster players to tap on and off. Of a long roster it shows the first, and all who are picked. */
const PlayerPicker = ({ players, pickedIds, showPositions, onToggle }) => {
  const [query, setQuery] = useState('');
  const found = searchPlayers(players, query);
  const shown = found.filter(
    (player, index) => index < MOST_SHOWN || pickedIds.includes(player.id),
  );
  return (
    <>
      {players.length >= SEARCH_FROM && (
        <SearchField label="Search players" value={query} onChange={setQuery} />
      )}
      <View style={layout.wrap}>
        {shown.map(({ id, name, position }) => (
          <Chip
            key={id}
            text={withPosition(name, showPositions && position)}
            chosen={pickedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
      </View>
      {query !== '' && !found.length && <Txt tone="muted">Nobody by that name</Txt>}
      {found.length > shown.length && (
        <Txt tone="muted">Search to find the other {found.length - shown.length}</Txt>
      )}
    </>
  );
};

export default PlayerPicker;
