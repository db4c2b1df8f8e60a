const MEDALS = { 1: 'gold', 2: 'silver', 3: 'bronze' };

/** The colour of a row's medal, if it has one. Nobody gets one without playing. */
export const medalOf = ({ rank, winRate }) => (winRate === null ? undefined : MEDALS[rank]);
