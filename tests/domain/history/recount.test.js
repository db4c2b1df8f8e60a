import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';
import {
  labelledRanking,
  matchesCsv,
  periodsOf,
  playerRivals,
  playerTrend,
  rankByRate,
  rankingsCsv,
  rollingRates,
  seasonTable,
  summarize,
} from '../../../src/domain';
import { always } from '../support/evenings';
import { anySeason, PLAYER_IDS } from './anySeason';

const inOrder = sessions => sortBy(sessions, ['finishedAt', 'id']);

/** The plain recount: every match that a player finished, straight from the sessions. */
const gamesOf = (sessions, playerId) =>
  inOrder(sessions).flatMap(session => {
    const who = side => side.map(id => session.entrants.find(one => one.id === id).playerId);
    return session.matches
      .filter(match => match.state === 'done')
      .flatMap(({ sideA, sideB, scoreA, scoreB }) => [
        { session, own: who(sideA), other: who(sideB), margin: scoreA - scoreB },
        { session, own: who(sideB), other: who(sideA), margin: scoreB - scoreA },
      ])
      .filter(game => game.own.includes(playerId));
  });

const recordOf = games => {
  const wins = games.filter(game => game.margin > 0).length;
  const winRate = games.length ? wins / games.length : null;
  return { wins, losses: games.length - wins, winRate, pointDiff: sumBy(games, 'margin') };
};

const sessionsOf = games => [...new Set(games.map(game => game.session))];
const byId = rows => sortBy(rows, 'id');

const rankAmong = (rows, row, keys) =>
  1 +
  rows.filter(other => {
    const key = keys.find(name => other[name] !== row[name]);
    return key && other[key] > row[key];
  }).length;

const forEachPlayer = check =>
  always(anySeason, sessions => {
    const summaries = sessions.map(summarize);
    for (const id of PLAYER_IDS) check(summaries, id, gamesOf(sessions, id));
  });

test('a trend, its placings and its rolling line match a recount', () => {
  forEachPlayer((summaries, id, games) => {
    const played = sessionsOf(games);
    const recordIn = some => recordOf(games.filter(game => some.includes(game.session)));
    const points = played.map(session => {
      const live = labelledRanking(session);
      const entrant = session.entrants.find(one => one.playerId === id);
      const { rank } = live.find(row => row.entrantIds.includes(entrant.id));
      const joint = live.filter(row => row.rank === rank).length > 1;
      return { sessionId: session.id, ...recordIn([session]), rank, joint, outOf: live.length };
    });
    const trend = playerTrend(summaries, id);
    expect(trend).toMatchObject({ ...recordOf(games), points });
    expect(rollingRates(trend.points)).toEqual(
      played.map((_, at) => (at < 4 ? null : recordIn(played.slice(at - 4, at + 1)).winRate)),
    );
  });
});

test('form, partners and opponents match a recount', () => {
  forEachPlayer((summaries, id, games) => {
    const recordsOn = side =>
      PLAYER_IDS.filter(other => other !== id)
        .map(other => ({
          id: other,
          ...recordOf(games.filter(game => game[side].includes(other))),
        }))
        .filter(row => row.winRate !== null);
    const { outcomes, partners, opponents } = playerRivals(summaries, id);
    expect(outcomes).toEqual(games.map(game => game.margin > 0));
    expect(byId(partners.rows)).toMatchObject(byId(recordsOn('own')));
    expect(byId(opponents.rows)).toMatchObject(byId(recordsOn('other')));
  });
});

const recountSeason = sessions => {
  const keys = ['wins', 'winRate', 'pointDiff'];
  const rows = PLAYER_IDS.map(id => [id, gamesOf(sessions, id)])
    .filter(([, games]) => games.length)
    .map(([id, games]) => ({ id, sessions: sessionsOf(games).length, ...recordOf(games) }));
  const withLeads = rows.map(row => {
    const level = rows.filter(other => keys.every(key => other[key] === row[key]));
    const worth = ({ margin, other }) =>
      Math.sign(margin) * level.filter(({ id }) => other.includes(id)).length;
    return { ...row, lead: sumBy(gamesOf(sessions, row.id), worth) };
  });
  return byId(
    rows.map((row, at) => ({
      ...row,
      rank: rankAmong(withLeads, withLeads[at], [...keys, 'lead']),
    })),
  );
};

test.each([
  ['month', date => `${date.getFullYear()} ${date.getMonth()}`],
  ['year', date => date.getFullYear()],
  ['all', () => 'all'],
])('the season tables by %s match a recount, in both orders', (span, nameOf) => {
  const periodOf = session => nameOf(new Date(session.finishedAt));
  always(anySeason, sessions => {
    const names = [...new Set(inOrder(sessions).reverse().map(periodOf))];
    const periods = periodsOf(sessions.map(summarize), span);
    expect(periods).toHaveLength(names.length);
    periods.forEach(({ summaries }, at) => {
      const expected = recountSeason(sessions.filter(session => periodOf(session) === names[at]));
      const table = seasonTable(summaries);
      expect(byId(table)).toMatchObject(expected);

      const qualified = expected.filter(row => row.wins + row.losses >= 4);
      const rateRank = row => rankAmong(qualified, row, ['winRate', 'wins', 'pointDiff']);
      expect(byId(rankByRate(table, 4)).map(row => row.rank)).toEqual(
        expected.map(row => (qualified.includes(row) ? rateRank(row) : null)),
      );
    });
  });
});

test('both CSV files add up to a recount', () => {
  const read = csv => Papa.parse(csv, { header: true, dynamicTyping: true }).data;
  always(anySeason, sessions => {
    const summaries = sessions.map(summarize);
    const [rankings, matches] = [read(rankingsCsv(summaries)), read(matchesCsv(summaries))];
    for (const id of PLAYER_IDS) {
      const games = gamesOf(sessions, id);
      const { wins, losses, pointDiff } = recordOf(games);
      const own = rankings.filter(line => line.Player === id);
      const sums = ['Wins', 'Losses', 'Point difference'].map(column => sumBy(own, column));
      expect(sums).toEqual([wins, losses, pointDiff]);
      expect(own.filter(line => line.Wins + line.Losses).map(line => line.Rank)).toEqual(
        playerTrend(summaries, id).points.map(point => point.rank),
      );

      const margins = matches.flatMap(line =>
        ['AB', 'BA']
          .filter(([side]) => [1, 2].some(place => line[`Side ${side} player ${place}`] === id))
          .map(([side, other]) => line[`Score ${side}`] - line[`Score ${other}`]),
      );
      expect(margins).toEqual(games.map(game => game.margin));
    }
  });
});
