import { useMemo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Txt from '../../../components/Txt';
import { describeFairness } from '../../../domain';
import { layout } from '../../../theme/theme';
import { counted, countedMatches } from '../../../utils/format';

const partnersLine = ({ repeatedPartners, unavoidableRepeats }, { positionSplit }) => {
  if (!repeatedPartners) return 'No partner repeats';
  const bound = positionSplit ? 'in these positions' : 'possible';
  const least = repeatedPartners === unavoidableRepeats ? `, the fewest ${bound}` : '';
  return counted(repeatedPartners, 'repeated partnership') + least;
};

const opponentsLine = ({ mostOpposed }) =>
  `Opponents meet at most ${{ 1: 'once', 2: 'twice' }[mostOpposed] ?? `${mostOpposed} times`}`;

/** Sentences by icon. */
const linesFor = session => {
  const fairness = describeFairness(session);
  const { fewestMatches, mostMatches, longestWait, courtsUsed } = fairness;
  const fixed = session.pairing === 'fixed';
  const fewer = fewestMatches < mostMatches ? `${fewestMatches} or ` : '';
  return {
    'scale-balance': `${fixed ? 'Each pair' : 'Everyone'} plays ${fewer}${countedMatches(mostMatches)}`,
    'account-switch': fixed ? 'Every two pairs meet once' : partnersLine(fairness, session),
    ...(!fixed && { 'sword-cross': opponentsLine(fairness) }),
    'timer-sand': longestWait
      ? `The longest wait is ${counted(longestWait, 'round')}`
      : 'Nobody sits out',
    ...(courtsUsed < session.courts && {
      'information-outline': `Only ${courtsUsed} of the ${session.courts} courts can be filled`,
    }),
  };
};

const FairnessCard = ({ session }) => {
  const lines = useMemo(() => linesFor(session), [session]);
  return (
    <Card marked>
      {Object.entries(lines).map(([icon, line]) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} tone="accent" />
          <Txt kind="input" style={layout.fill}>
            {line}
          </Txt>
        </View>
      ))}
    </Card>
  );
};

export default FairnessCard;
