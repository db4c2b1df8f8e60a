import range from 'lodash/range.js';

export const newEntrant = (number, { label = `P${number}`, playerId = null, position = null }) => ({
  id: `e${number}`,
  label,
  playerId,
  position,
});

/** Only simple-mode pairs have a label; named pairs go by their members. */
export const newPair = (number, entrantIds, mode) => ({
  id: `p${number}`,
  label: mode === 'simple' ? `Pair ${number}` : null,
  entrantIds,
});

/** Numbered entrants. With a split the first half are backs, and an odd last player is "either". */
export const simpleLineup = ({ pairing, players, positionSplit }) => {
  const half = Math.floor(players / 2);
  const positionAt = index => ['back', 'front', 'either'][Math.floor(index / half)];
  const entrants = range(players).map(index =>
    newEntrant(index + 1, { position: positionSplit ? positionAt(index) : null }),
  );
  const pairs = range(pairing === 'fixed' ? half : 0).map(index =>
    newPair(index + 1, [entrants[index].id, entrants[half + index].id], 'simple'),
  );
  return { entrants, pairs };
};

/** A roster player as the makings of an entrant. */
export const arrivalOf = ({ id, name, position }) => ({ label: name, playerId: id, position });

/** Entrants for roster `players`; `couples` are the fixed pairs, as two player ids each. */
export const namedLineup = (players, couples) => {
  const entrants = players.map((player, index) => newEntrant(index + 1, arrivalOf(player)));
  const entrantIdOf = playerId => entrants.find(entrant => entrant.playerId === playerId).id;
  const pairs = couples.map((couple, index) =>
    newPair(index + 1, couple.map(entrantIdOf), 'detailed'),
  );
  return { entrants, pairs };
};
