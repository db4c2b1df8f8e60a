export const LIMITS = {
  courts: { min: 1, max: 8 },
  rounds: { min: 1, max: 30 },
  simplePairs: { min: 2, max: 16 },
  simplePlayers: { min: 4, max: 24 },
  players: { min: 4, max: 48 },
  score: { min: 0, max: 99 },
  playerName: 20,
  sessionName: 60,
  roster: 1000,
  backupBytes: 50 * 1024 * 1024,
};

export const isWithin = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;

export const countProblem = (value, limits) =>
  isWithin(value, limits) ? null : `Enter a whole number from ${limits.min} to ${limits.max}`;
