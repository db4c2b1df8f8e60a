import { View } from 'react-native';
import Txt from '../../../components/Txt';
import { positionBalance } from '../../../domain';
import { counted } from '../../../utils/format';
import { shortfallOf } from '../draft';

/** The running count of who is checked in, and what is still needed. */
const HeadCount = ({ draft }) => {
  const { backs, fronts, eithers } = positionBalance(draft.players);
  const shortfall = shortfallOf(draft);
  return (
    <View role="status" aria-live="polite">
      <Txt kind="label">
        {counted(draft.size, 'player')}
        {draft.positionSplit && ` · ${backs} back · ${fronts} front · ${eithers} either`}
      </Txt>
      <Txt kind="label" tone={shortfall ? 'warn' : 'good'}>
        {shortfall ?? 'Ready to play'}
      </Txt>
    </View>
  );
};

export default HeadCount;
