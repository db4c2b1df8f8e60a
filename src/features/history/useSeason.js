import countBy from 'lodash/countBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { rankByRate, seasonTable, usualMinimum } from '../../domain';
import { counted } from '../../utils/format';
import { selectPeople } from './historySelectors';

const labelled = (rows, people) => {
  const holders = countBy(rows, row => people.get(row.id).label);
  return rows.map(row => {
    const { label, guest } = people.get(row.id);
    const origin = guest && holders[label] > 1 ? ' · another roster' : '';
    return { ...row, label, note: counted(row.sessions, 'session') + origin };
  });
};

/** The table of `summaries` in `order`, as `{rows, minimum}`. `chosenMinimum` may be null. */
export const useSeason = (summaries, order, chosenMinimum) => {
  const people = useSelector(selectPeople);
  const byWins = useMemo(() => seasonTable(summaries), [summaries]);
  return useMemo(() => {
    const minimum = chosenMinimum ?? usualMinimum(byWins);
    const rows = order === 'wins' ? byWins : rankByRate(byWins, minimum);
    return { rows: labelled(rows, people), minimum };
  }, [byWins, order, chosenMinimum, people]);
};
