import { useMemo } from 'react';
import { View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import MatchCard from '../../../components/MatchCard';
import SectionTitle from '../../../components/SectionTitle';
import Txt from '../../../components/Txt';
import { lineupOf, namerOf } from '../../../domain';
import { layout } from '../../../theme/theme';
import { countedMatches } from '../../../utils/format';

const keyOf = ({ round, court }) => `${round} ${court}`;

/** Every result of a finished session, by round. */
const Results = ({ summary, people }) => {
  const { matches, totalMatches } = summary;
  const namesOf = useMemo(() => namerOf(lineupOf(summary, people)), [summary, people]);
  const unplayed = totalMatches - matches.length;
  if (!matches.length) {
    return (
      <EmptyState
        icon="scoreboard-outline"
        title="No results"
        line="This session was finished before any score was entered."
      />
    );
  }
  const renderItem = ({ item, index }) => (
    <View style={layout.stack}>
      {item.round !== matches[index - 1]?.round && <SectionTitle title={`Round ${item.round}`} />}
      <MatchCard match={item} namesOf={namesOf} />
    </View>
  );
  return (
    <List
      data={matches}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListFooterComponent={
        unplayed > 0 && (
          <Txt tone="muted" centered>{`${countedMatches(unplayed)} unplayed did not count`}</Txt>
        )
      }
    />
  );
};

export default Results;
