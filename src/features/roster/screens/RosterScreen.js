import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import { openSheet } from '../../../components/overlay/overlays';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { layout, space } from '../../../theme/theme';
import { counted } from '../../../utils/format';
import PasteSheet from '../components/PasteSheet';
import PlayerSheet from '../components/PlayerSheet';
import RosterRow from '../components/RosterRow';
import { searchPlayers, selectRoster } from '../rosterSlice';

const renderPlayer = ({ item }) => <RosterRow player={item} />;

const NOBODY = {
  icon: 'account-group-outline',
  title: 'No players yet',
  line: 'Add your club once, and every schedule can show their names.',
};
const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'Nobody by that name',
  line: 'Check the spelling, or add them below.',
};

const RosterScreen = () => {
  const roster = useSelector(selectRoster);
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchPlayers(roster, query), [roster, query]);
  const add = () =>
    openSheet(<PlayerSheet name={found.length ? '' : query} onSaved={() => setQuery('')} />);
  const paste = () => openSheet(<PasteSheet />);
  return (
    <Screen
      root
      title="Players"
      subtitle={roster.length > 0 && counted(roster.length, 'player')}
      footer={
        <View style={layout.row}>
          <Button title="Paste a list" kind="plain" onPress={paste} style={layout.fill} />
          <Button title="Add player" onPress={add} style={layout.fill} />
        </View>
      }
    >
      {(roster.length > 0 || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search players" value={query} onChange={setQuery} />
        </View>
      )}
      <List
        data={found}
        renderItem={renderPlayer}
        ListEmptyComponent={<EmptyState {...(roster.length ? NO_MATCH : NOBODY)} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });

export default RosterScreen;
