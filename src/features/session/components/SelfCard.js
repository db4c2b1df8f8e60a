import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { nextMatchOf } from '../../../domain';
import { layout } from '../../../theme/theme';
import { companyLine } from '../matchText';
import { useNamer } from '../useSession';

const outlook = (match, turn) =>
  match
    ? `you play ${turn ? `${turn}:` : 'in'} round ${match.round}, court ${match.court}`
    : 'you have no more matches';

/** When, where and with whom the phone's owner plays next. */
const SelfCard = ({ session, selfId, turns, onPress }) => {
  const namesOf = useNamer(session);
  const match = nextMatchOf(session.matches, selfId);
  return (
    <Card marked accessibilityHint="Changes who you are" onPress={onPress} style={layout.row}>
      <Icon name="account-star" tone="accent" />
      <Captioned
        tone="accent"
        title={`${namesOf([selfId])[0]}, ${outlook(match, turns.get(match?.id)?.turn)}`}
        caption={match && companyLine(match, selfId, namesOf)}
      />
    </Card>
  );
};

export default SelfCard;
