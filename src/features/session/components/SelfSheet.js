import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { playerRecords } from '../../../domain';
import { layout } from '../../../theme/theme';
import { selectSelf, selfChosen } from '../sessionsSlice';
import { useSession } from '../useSession';

const SelfSheet = ({ sessionId }) => {
  const dispatch = useDispatch();
  const session = useSession(sessionId);
  const selfId = useSelector(state => selectSelf(state, sessionId));
  const choose = id => {
    dispatch(selfChosen({ sessionId, entrantId: id === selfId ? null : id }));
    closeSheet();
  };
  return (
    <Sheet title="Which one is you?">
      <Txt tone="muted">This phone will point out your matches. Tap your name again to stop.</Txt>
      <View style={layout.wrap}>
        {playerRecords(session).map(({ id, label }) => (
          <Chip key={id} text={label} chosen={id === selfId} onPress={() => choose(id)} />
        ))}
      </View>
    </Sheet>
  );
};

export default SelfSheet;
