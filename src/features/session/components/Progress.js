import { StyleSheet, View } from 'react-native';
import Txt from '../../../components/Txt';
import { progressOf } from '../../../domain';
import { color, layout, radius, textScale } from '../../../theme/theme';
import { useSession } from '../useSession';

const Progress = ({ sessionId }) => {
  const { done, total, remaining } = progressOf(useSession(sessionId).matches);
  return (
    <View style={layout.row}>
      <View
        role="progressbar"
        aria-label="Matches done"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.done, { flexGrow: done }]} />
        <View style={{ flexGrow: remaining }} />
      </View>
      <Txt kind="label" tone="muted" maxFontSizeMultiplier={textScale.bar}>
        {`${done}/${total} done · ${remaining} remaining`}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: color.well,
  },
  done: { backgroundColor: color.accent },
});

export default Progress;
