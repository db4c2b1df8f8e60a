import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { openSheet } from '../../../components/overlay/overlays';
import Tap from '../../../components/Tap';
import { layout, space } from '../../../theme/theme';
import { POSITION_NAMES } from '../../../utils/format';
import PlayerSheet from './PlayerSheet';

const RosterRow = ({ player }) => {
  const navigation = useNavigation();
  const position = POSITION_NAMES[player.position];
  return (
    <Card style={styles.card}>
      <Tap
        label={`${player.name}, ${position}`}
        accessibilityHint="Opens their trend"
        onPress={() => navigation.navigate('PlayerTrend', { playerId: player.id })}
        style={styles.player}
      >
        <Avatar name={player.name} />
        <Captioned title={player.name} caption={position} />
      </Tap>
      <IconButton
        icon="pencil-outline"
        tone="muted"
        label={`Edit ${player.name}`}
        onPress={() => openSheet(<PlayerSheet player={player} />)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...layout.row, paddingVertical: space.sm, paddingRight: space.xs },
  player: { ...layout.row, ...layout.fill, gap: space.md },
});

export default memo(RosterRow);
