import {
  bestPartnerOf,
  momentumOf,
  playerRivals,
  playerTrend,
  streakOf,
  toughestOpponentOf,
} from '../../../src/domain';
import { night, THREE_NIGHTS, TIED_CUP } from '../../fixtures/nights.mjs';

describe('a trend', () => {
  test('of 1–0 and 2–6 is 33% overall, with no point for the night missed', () => {
    const trend = playerTrend([...THREE_NIGHTS].reverse(), 'Aoi');
    expect(trend).toMatchObject({ wins: 3, losses: 6, winRate: 1 / 3 });
    expect(trend.points.map(point => point.winRate)).toEqual([1, 0.25]);
  });

  test('has no point for a night spent without a match', () => {
    const summary = night('2026-03-07T21:00', ['Aoi Ben 21-15 Chloe Dev'], { idle: ['Emi'] });
    expect(playerTrend([summary], 'Emi')).toMatchObject({ points: [], wins: 0, winRate: null });
  });

  test('gives both members of a fixed pair its results and its placing among pairs', () => {
    for (const member of ['Aoi', 'Ben']) {
      expect(playerTrend([TIED_CUP], member).points).toMatchObject([
        { wins: 2, losses: 1, rank: 1, joint: true, outOf: 4 },
      ]);
    }
  });

  test('needs only the fields that every summary has, and follows no numbered entrant', () => {
    const row = { playerId: 'a', label: 'Aoi', wins: 3, losses: 1, winRate: 0.75, rank: 1 };
    const rows = [row, { ...row, playerId: null, label: 'P2', rank: 2 }];
    const summaries = [{ sessionId: 's', finishedAt: 1, rows }];
    expect(playerTrend(summaries, 'a')).toMatchObject({
      points: [{ sessionId: 's', winRate: 0.75 }],
      wins: 3,
      losses: 1,
      winRate: 0.75,
    });
    expect(playerTrend(summaries, null).points).toEqual([]);
  });
});

describe('momentum', () => {
  const outOfTen = (...wins) => momentumOf(wins.map(won => ({ wins: won, losses: 10 - won })));

  test('sets the last five sessions beside all before them', () => {
    expect(outOfTen(2, 4, 2, 4, 2, 4, 6, 6, 6, 6, 6)).toEqual({
      sessions: 5,
      recent: 0.6,
      before: 0.3,
      direction: 'up',
    });
  });

  test('halves a short history, and needs two sessions', () => {
    expect(outOfTen(8, 6, 3)).toEqual({ sessions: 1, recent: 0.3, before: 0.7, direction: 'down' });
    expect(outOfTen(8)).toBeNull();
  });

  test('calls a change of under five points steady', () => {
    expect(outOfTen(5, 5, 5, 5, 5, 5, 5, 5, 6, 6).direction).toBe('steady');
    expect(outOfTen(5, 5, 5, 6).direction).toBe('up');
  });
});

describe('partners and opponents', () => {
  const rivalsAfter = results => playerRivals([night('2026-03-07T21:00', results)], 'Aoi');

  test('one lucky match does not make a best partner, nor one loss a toughest opponent', () => {
    const rivals = rivalsAfter([
      'Aoi Emi 21-0 Chloe Dev',
      ...Array(6).fill('Aoi Ben 21-15 Chloe Dev'),
      'Aoi Ben 15-21 Chloe Farid',
    ]);
    expect(bestPartnerOf(rivals)).toMatchObject({ id: 'Ben', wins: 6, losses: 1 });
    expect(toughestOpponentOf(rivals)).toMatchObject({ id: 'Chloe', wins: 7, losses: 1 });
    expect(rivals.partners.rows[1]).toMatchObject({ id: 'Emi', rank: null });
  });

  test('the unbeaten have no toughest opponent, and the winless no best partner', () => {
    expect(toughestOpponentOf(rivalsAfter(['Aoi Ben 21-15 Chloe Dev']))).toBeUndefined();
    expect(bestPartnerOf(rivalsAfter(['Aoi Ben 15-21 Chloe Dev']))).toBeUndefined();
  });

  test('a streak is the run of like results at the end', () => {
    expect(streakOf([true, false, false])).toEqual({ won: false, length: 2 });
    expect(streakOf([true, true, true])).toEqual({ won: true, length: 3 });
  });
});
