/**
 * The id derives from the line-up, so a score queued offline can never land on other players.
 * Fixed pairs meet once, so their id leaves out the round and survives a move to another one.
 */
export function newMatch({ pairing, round, court, sideA, sideB }) {
  const lineUp = `${sideA[0]}_${sideA[1]}_${sideB[0]}_${sideB[1]}`;
  return {
    id: pairing === 'fixed' ? lineUp : `${round}_${lineUp}`,
    round,
    court,
    sideA: [sideA[0], sideA[1]],
    sideB: [sideB[0], sideB[1]],
    state: 'scheduled',
    scoreA: null,
    scoreB: null,
    updatedBy: null,
    updatedAt: null,
  };
}

export const inPlayingOrder = (one, other) => one.round - other.round || one.court - other.court;
