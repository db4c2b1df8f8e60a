import without from 'lodash/without';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import Problem from '../../../components/Problem';
import SectionTitle from '../../../components/SectionTitle';
import Txt from '../../../components/Txt';
import { autoPair, canPartner } from '../../../domain';
import { layout } from '../../../theme/theme';
import { formatSide, withPosition } from '../../../utils/format';
import { newSeed } from '../../../utils/planning';

const PairMaker = ({ draft: { players, couples, positionSplit }, onEdit }) => {
  const lastCouples = useSelector(state => state.setup.lastCouples);
  const [heldId, setHeldId] = useState(null);
  const [problem, setProblem] = useState(null);
  const single = players.filter(player => !couples.flat().includes(player.id));
  const held = single.find(player => player.id === heldId);
  const nameOf = couple =>
    formatSide(couple.map(id => players.find(player => player.id === id).name));

  const setCouples = next => {
    onEdit({ couples: next });
    setHeldId(null);
    setProblem(null);
  };
  const refuse = (a, b) => setProblem(`${a.name} and ${b.name} both play ${a.position}`);

  const tap = player => {
    if (!held || held === player) setHeldId(held ? null : player.id);
    else if (canPartner(held, player, positionSplit))
      setCouples([...couples, [held.id, player.id]]);
    else refuse(held, player);
  };

  const fill = () => {
    const made = autoPair({ players: single, positionSplit, avoid: lastCouples, seed: newSeed() });
    if (made.length) setCouples([...couples, ...made]);
    else refuse(...single);
  };

  return (
    <View style={layout.stack}>
      <SectionTitle title="Pairs">
        {couples.length > 1 && (
          <Button kind="quiet" title="Undo all" onPress={() => setCouples([])} />
        )}
        <Button kind="quiet" title="Auto pair" disabled={single.length < 2} onPress={fill} />
      </SectionTitle>
      <Txt tone="muted">Tap two players to pair them. Tap a pair to undo it.</Txt>
      <View style={layout.wrap}>
        {single.map(player => (
          <Chip
            key={player.id}
            label={`Pair ${player.name}`}
            text={withPosition(player.name, positionSplit && player.position)}
            chosen={player === held}
            onPress={() => tap(player)}
          />
        ))}
      </View>
      <Problem text={problem} />
      {couples.map(couple => (
        <Card
          key={couple[0]}
          label={`Undo pair ${nameOf(couple)}`}
          onPress={() => setCouples(without(couples, couple))}
          style={layout.row}
        >
          <Captioned title={nameOf(couple)} />
          <Icon name="close" tone="muted" />
        </Card>
      ))}
    </View>
  );
};

export default PairMaker;
