import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import List from '../../../components/List';
import MatchCard from '../../../components/MatchCard';
import SectionTitle from '../../../components/SectionTitle';
import Txt from '../../../components/Txt';
import { entitiesOf, playsIn } from '../../../domain';
import { useNamer } from '../useSession';

const RoundTitle = memo(({ round, resting }) => (
  <View>
    <SectionTitle title={`Round ${round}`} />
    {resting && (
      <Txt kind="input" tone="muted">
        {resting}
      </Txt>
    )}
  </View>
));

const restingLine = (entities, restingIds) => {
  const resting = entities.filter(({ entrantIds }) => restingIds.includes(entrantIds[0]));
  if (!resting.length) return null;
  const bye = resting.length === 1 && resting[0].entrantIds.length === 2;
  return `${bye ? 'Bye' : 'Resting'}: ${resting.map(entity => entity.label).join(', ')}`;
};

/** `rounds` of a session (from `roundsOf`), with their courts and who sits out. */
const RoundList = ({ session, rounds, turns, selfId, header, onMatchPress, ...props }) => {
  const { pairing, entrants, pairs, positionSplit } = session;
  const namesOf = useNamer(session);
  const entities = useMemo(
    () => entitiesOf({ pairing, entrants, pairs }),
    [pairing, entrants, pairs],
  );
  const items = useMemo(
    () => rounds.flatMap(title => [{ id: `round ${title.round}`, title }, ...title.matches]),
    [rounds],
  );

  const renderItem = useCallback(
    ({ item }) => {
      if (item.title) {
        const { round, restingIds } = item.title;
        return <RoundTitle round={round} resting={restingLine(entities, restingIds)} />;
      }
      const { turn, waitingFor = [] } = turns?.get(item.id) ?? {};
      return (
        <MatchCard
          match={item}
          namesOf={namesOf}
          turn={turn}
          note={waitingFor.length ? `Waiting for ${namesOf(waitingFor).join(', ')}` : null}
          mine={playsIn(item, selfId)}
          withRoles={positionSplit}
          onPress={onMatchPress}
        />
      );
    },
    [entities, namesOf, turns, selfId, positionSplit, onMatchPress],
  );

  return <List data={items} renderItem={renderItem} ListHeaderComponent={header} {...props} />;
};

export default RoundList;
