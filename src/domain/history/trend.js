import { winRateOf } from '../ranking.js';
import { matchCountOf, oldestFirst, totalOf } from './records.js';
import { rankedRowsOf } from './standings.js';

export const ROLLING_SESSIONS = 5;
// In percentage points. Over five club nights, one or two lucky matches make this much difference.
const STEADY_WITHIN = 5;

const pointOf = (summary, { wins, losses, pointDiff, rank }) => {
  const ranked = rankedRowsOf(summary);
  return {
    sessionId: summary.sessionId,
    name: summary.name,
    finishedAt: summary.finishedAt,
    wins,
    losses,
    pointDiff,
    winRate: winRateOf({ wins, losses }),
    rank,
    outOf: ranked.length,
    // Ranks run 1, 1, 3, so the second holder of a rank sits at that index.
    joint: ranked[rank]?.rank === rank,
  };
};

/** One point for each session in which the player finished a match, oldest first, and the total. */
export const playerTrend = (summaries, playerId) => {
  const points = [];
  for (const summary of oldestFirst(summaries)) {
    const row = playerId && summary.rows.find(other => other.playerId === playerId);
    if (row && matchCountOf(row)) points.push(pointOf(summary, row));
  }
  return { points, ...totalOf(points) };
};

/** At each point, the win rate over the `span` sessions that end there; null until there are. */
export const rollingRates = (points, span = ROLLING_SESSIONS) => {
  const window = { wins: 0, losses: 0 };
  return points.map((point, index) => {
    const dropped = points[index - span];
    window.wins += point.wins - (dropped?.wins ?? 0);
    window.losses += point.losses - (dropped?.losses ?? 0);
    return index + 1 < span ? null : winRateOf(window);
  });
};

/**
 * The win rate of the latest `sessions` (five, or half of a short history) beside that of all
 * before them. `direction` is "up", "down" or "steady". Null with fewer than two points.
 */
export const momentumOf = points => {
  const sessions = Math.min(ROLLING_SESSIONS, Math.floor(points.length / 2));
  if (!sessions) return null;
  const recent = totalOf(points.slice(-sessions)).winRate;
  const before = totalOf(points.slice(0, -sessions)).winRate;
  // Rounded first, so that the verdict agrees with the two percentages shown beside it.
  const change = Math.round(recent * 100) - Math.round(before * 100);
  const moving = change > 0 ? 'up' : 'down';
  const direction = Math.abs(change) < STEADY_WITHIN ? 'steady' : moving;
  return { sessions, recent, before, direction };
};
