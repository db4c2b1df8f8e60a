import groupBy from 'lodash/groupBy';
import { Pressable, StyleSheet, View } from 'react-native';
import { color, radius, space, textScale } from '../../theme/theme';
import { formatRecord } from '../../utils/format';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Txt from '../Txt';
import { medalOf } from './medals';

const STEP_HEIGHTS = { 1: 56, 2: 44, 3: 32 };
const NAMES_SHOWN = 3;

const Step = ({ rank, rows, figure, onPress }) => {
  const tone = medalOf(rows[0]);
  const shown = rows.slice(0, NAMES_SHOWN);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => rows.length === 1 && onPress?.(rows[0])}
      style={styles.place}
    >
      {rank === 1 && <Icon name="crown" tone={tone} />}
      <View style={styles.faces}>
        {shown.map((row, at) => (
          <Avatar key={at} name={row.label} width={rows.length > 1 ? 30 : 52} tone={tone} ringed />
        ))}
      </View>
      {shown.map((row, at) => (
        <Txt
          key={at}
          kind="label"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={textScale.bar}
          style={styles.name}
        >
          {row.label}
        </Txt>
      ))}
      <Txt kind="caption" tone="muted" centered>
        {rows.length > NAMES_SHOWN && `+${rows.length - NAMES_SHOWN} more · `}
        {figure(rows[0])}
      </Txt>
      <View style={[styles.step, { height: STEP_HEIGHTS[rank], borderTopColor: color[tone] }]}>
        <Txt kind="heading" tone={tone} allowFontScaling={false}>
          {rank}
        </Txt>
      </View>
    </Pressable>
  );
};

/**
 * The first three ranks, each with its `figure`. Those who share a rank share its step. The rows
 * below say it all aloud, and do what `onPress` does.
 */
const Podium = ({ rows, figure = formatRecord, onPress }) => {
  const placed = groupBy(rows.filter(medalOf), 'rank');
  const ranks = [2, 1, 3].filter(rank => placed[rank]);
  if (!ranks.length) return null;
  return (
    <View aria-hidden testID="podium" style={styles.podium}>
      {ranks.map(rank => (
        <Step key={rank} rank={rank} rows={placed[rank]} figure={figure} onPress={onPress} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
    marginBottom: space.sm,
  },
  place: { flex: 1, minWidth: 0, maxWidth: 200, alignItems: 'center', gap: space.xs },
  faces: { flexDirection: 'row' },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 3,
    borderRadius: radius.badge,
    backgroundColor: color.raised,
  },
});

export default Podium;
