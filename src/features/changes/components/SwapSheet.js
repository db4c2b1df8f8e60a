import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../../components/Chip';
import Choice from '../../../components/Choice';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { playersOf, swapCandidates } from '../../../domain';
import { layout } from '../../../theme/theme';
import { useNamer, useSession } from '../../session/useSession';
import { usePropose } from '../usePropose';

const SwapSheet = ({ sessionId, match }) => {
  const session = useSession(sessionId);
  const namesOf = useNamer(session);
  const propose = usePropose(sessionId);
  const [outId, setOutId] = useState(null);
  const playing = Object.fromEntries(playersOf(match).map(id => [id, namesOf([id])[0]]));
  const swapIn = ({ id, label }) =>
    propose(
      { kind: 'swap', matchId: match.id, outId, inId: id },
      `${label} and ${playing[outId]} trade places in round ${match.round}`,
    );
  return (
    <Sheet title="Swap a player">
      <Choice label="Who steps out?" options={playing} value={outId} onChange={setOutId} />
      {outId && (
        <>
          <Txt kind="label" tone="muted">
            Who takes their place?
          </Txt>
          <View style={layout.wrap}>
            {swapCandidates(session, match, outId).map(candidate => (
              <Chip
                key={candidate.id}
                text={`${candidate.label} · ${candidate.court ? `court ${candidate.court}` : 'resting'}`}
                onPress={() => swapIn(candidate)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
};

export default SwapSheet;
