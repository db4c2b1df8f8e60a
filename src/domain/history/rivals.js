import meanBy from 'lodash/meanBy.js';
import { playsIn, viewFrom } from '../matches.js';
import {
  addRecord,
  blankRecord,
  matchCountOf,
  oldestFirst,
  rankByRate,
  withWinRate,
} from './records.js';

const credit = (records, id, result) => {
  if (!id) return;
  if (!records.has(id)) records.set(id, { id, ...blankRecord() });
  addRecord(records.get(id), result);
};

const tableOf = records => {
  const rows = [...records.values()].map(withWinRate);
  // Half the average, not half the most: one regular partner would leave the rest unranked.
  const minimum = rows.length ? Math.ceil(meanBy(rows, matchCountOf) / 2) : 1;
  return { rows: rankByRate(rows, minimum), minimum };
};

/**
 * A player's matches, three ways. `outcomes` says whether each was won, oldest first. `partners`
 * and `opponents` are `{rows, minimum}`: the player's own record with or against each other
 * player, as `rankByRate` orders it.
 */
export const playerRivals = (summaries, playerId) => {
  const outcomes = [];
  const [partners, opponents] = [new Map(), new Map()];
  for (const { rows, matches } of oldestFirst(summaries)) {
    const own = rows.find(row => row.playerId === playerId);
    if (!own) continue;
    const playerIdOf = new Map(rows.map(row => [row.entrantId, row.playerId]));
    for (const match of matches) {
      if (!playsIn(match, own.entrantId)) continue;
      const { partnerId, opponentIds, scored, conceded } = viewFrom(match, own.entrantId);
      const won = scored > conceded;
      const result = { wins: Number(won), losses: Number(!won), pointDiff: scored - conceded };
      outcomes.push(won);
      credit(partners, playerIdOf.get(partnerId), result);
      for (const id of opponentIds) credit(opponents, playerIdOf.get(id), result);
    }
  }
  return { outcomes, partners: tableOf(partners), opponents: tableOf(opponents) };
};

/** The ranked partner with whom the player wins most often, if they have won together. */
export const bestPartnerOf = ({ partners }) => partners.rows.find(row => row.rank && row.wins);

/** The ranked opponent against whom the player wins least often, if they have lost to them. */
export const toughestOpponentOf = ({ opponents }) =>
  opponents.rows.filter(row => row.rank && row.losses).pop();

/** The run of like results that ends `outcomes`, as `{won, length}`. */
export const streakOf = outcomes => {
  const won = outcomes[outcomes.length - 1];
  return { won, length: outcomes.length - 1 - outcomes.lastIndexOf(!won) };
};
