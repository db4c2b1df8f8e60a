export const POSITION_ERROR = "Needs equal back and front players (or 'either')";

/** Counts each position, and says how many more of one are needed before the split balances. */
export function positionBalance(entrants) {
  const backs = entrants.filter(entrant => entrant.position === 'back').length;
  const fronts = entrants.filter(entrant => entrant.position === 'front').length;
  const eithers = entrants.length - backs - fronts;
  const count = Math.abs(backs - fronts) - eithers;
  const missing = count > 0 ? { position: backs < fronts ? 'back' : 'front', count } : null;
  return { backs, fronts, eithers, missing };
}

/** Orders two entrants as [back, front], leaving them as they are when that fits. */
export const backFirst = ([one, other]) =>
  one.position === 'front' || other.position === 'back' ? [other, one] : [one, other];
