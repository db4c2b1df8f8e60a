/** Under a position split, the roles of a side's two places. */
export const ROLES = ['back', 'front'];

export const isDone = match => match.state === 'done';
export const isStarted = match => match.state !== 'scheduled';
export const playersOf = match => [...match.sideA, ...match.sideB];
export const playsIn = (match, entrantId) =>
  match.sideA.includes(entrantId) || match.sideB.includes(entrantId);

export const lastRoundOf = matches => Math.max(0, ...matches.map(match => match.round));

/** The first round that a change of plan may touch freely. */
export const nextRound = matches => lastRoundOf(matches.filter(isStarted)) + 1;

export const progressOf = matches => {
  const done = matches.filter(isDone).length;
  return { done, total: matches.length, remaining: matches.length - done };
};

/** A match as one of its players saw it. */
export const viewFrom = (match, entrantId) => {
  const onSideA = match.sideA.includes(entrantId);
  return {
    partnerId: (onSideA ? match.sideA : match.sideB).find(id => id !== entrantId),
    opponentIds: onSideA ? match.sideB : match.sideA,
    scored: onSideA ? match.scoreA : match.scoreB,
    conceded: onSideA ? match.scoreB : match.scoreA,
  };
};
