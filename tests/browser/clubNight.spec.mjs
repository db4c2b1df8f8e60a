import { expect, test } from './support/test.mjs';

const ON_TIME = 'Aoi, Ben, Chloe, Dev, Emi, Finn, Gus, Hana, Ivy, Jun, Kai, Lena, 佐藤';

const includes = name => match => match.sides.flat().includes(name);
const inRound = (matches, wanted) => matches.filter(({ round }) => round === wanted);

const wholeSchedule = async phone => {
  await phone.tap(/^Show \d+ matches played/);
  const matches = await phone.schedule();
  await phone.tap(/^Hide/);
  return matches;
};

const apply = async phone => {
  await phone.tap('Apply');
  await phone.sees('Schedule updated');
};

const proposeFor = async (phone, name, change) => {
  await phone.manage('Rest, leave or return');
  await phone.check(name);
  await phone.tap(change);
};

test('14 players on 3 courts: one comes late, one is hurt and a court is lost', async ({
  phone,
}) => {
  test.slow();
  await phone.fillForm({ names: [], courts: 3, rounds: 8 });
  await phone.pasteNames(ON_TIME);
  await phone.generateAndStart();
  const planned = await phone.schedule();

  // The first side wins, unless `winner` is on the other.
  const play = async (round, winner) => {
    for (const { court, sides } of inRound(await phone.schedule(), round)) {
      const scores = sides[1].includes(winner) ? [15, 21] : [21, 15];
      await phone.score(phone.match(round, court), ...scores);
    }
  };
  await play(1);
  await phone.page.context().setOffline(true);
  await play(2);

  await phone.manage('Add a latecomer');
  await phone.tap('New player');
  await phone.field('Name').fill('Noor');
  await phone.tap('Save');
  await phone.tap('Preview');
  await phone.sees('Noor will join');
  await apply(phone);
  const joined = await wholeSchedule(phone);
  expect(joined.slice(0, 6)).toEqual(
    planned.slice(0, 6).map(match => ({ ...match, score: '21–15' })),
  );
  expect(inRound(joined, 3).some(includes('Noor'))).toBe(true);

  const winsOf = name => joined.slice(0, 6).filter(({ sides }) => sides[0].includes(name)).length;
  const hurt = ON_TIME.split(', ').find(
    name => winsOf(name) && joined.slice(0, 9).filter(includes(name)).length === 3,
  );
  const [rival] = inRound(joined, 3)
    .find(includes(hurt))
    .sides.find(side => !side.includes(hurt));
  await play(3, winsOf(hurt) === 2 ? rival : hurt);
  await proposeFor(phone, hurt, 'Leave');
  await apply(phone);

  await play(4);
  await phone.manage('Change courts');
  await phone.tap('Fewer courts');
  await phone.tap('Preview');
  await apply(phone);
  for (const round of [5, 6, 7, 8]) await play(round);
  await phone.sees('20/20 done');

  const played = await wholeSchedule(phone);
  expect(played.slice(9).filter(includes(hurt))).toEqual([]);
  expect(new Set(played.flatMap(({ sides }) => sides.map(side => side.sort().join()))).size).toBe(
    40,
  );
  await phone.finish();
  const ranking = await phone.ranking();
  expect(ranking).toHaveLength(14);
  expect(ranking).toContainEqual(expect.stringContaining(`${hurt}, 2-1, 67%`));
});

test('“This is me” says when, where and with whom, and Players has each match', async ({
  phone,
}) => {
  await phone.startSession({ players: 5, courts: 1 });
  const [first, second] = await phone.schedule();
  const me = second.sides.flat().find(name => !includes(name)(first));
  const [ours, theirs] = second.sides[0].includes(me) ? second.sides : [...second.sides].reverse();
  const company = `With ${ours.find(name => name !== me)} against ${theirs.join(' & ')}`;
  await phone.sees(`Resting: ${me}`);
  await phone.tap('This is me');
  await phone.check(me);
  await phone.sees(`${me}, you play next: round 2, court 1`);
  await phone.sees(company);
  await expect(phone.match(1, 1)).toHaveAccessibleName(/, Now$/);
  await expect(phone.match(2, 1)).toHaveAccessibleName(/, Next, your match$/);

  await phone.score(phone.match(1, 1), 21, 15);
  await phone.sees(`${me}, you play now: round 2, court 1`);
  await phone.score(phone.match(2, 1), ...(ours === second.sides[0] ? [21, 17] : [17, 21]));
  await phone.tab('Players');
  await phone.tap(`${me}, 1-0, Points 21–17 · 1 rest`);
  await expect(phone.find('dialog', me)).toContainText(`Round 2 · Court 1${company}Won 21–17`);
});

test('a change that leaves too few players is explained and changes nothing', async ({ phone }) => {
  await phone.startSession({ players: 4, courts: 1 });
  const before = await phone.schedule();
  await proposeFor(phone, 'P1', 'Leave');
  await expect(phone.page.getByRole('alert')).toContainText(/(4|four) players/);
  await phone.sees('Nothing has changed');
  await expect(phone.button('Apply')).toBeDisabled();
  await phone.tap('Back');
  expect(await phone.schedule()).toEqual(before);
});

test('a change that leaves no playable position split is refused', async ({ phone }) => {
  await phone.startSession({ players: 6, courts: 1, split: true });
  await proposeFor(phone, 'P1', 'Leave');
  await apply(phone);
  await proposeFor(phone, 'P2', 'Leave');
  await expect(phone.page.getByRole('alert')).toContainText(/back/);
  await expect(phone.button('Apply')).toBeDisabled();
});

test('the organizer swaps a player, rests one, brings them back and adds a round', async ({
  phone,
}) => {
  await phone.startSession({ players: 5, courts: 1 });
  const [
    {
      sides: [[tired, partner]],
    },
  ] = await phone.schedule();
  await phone.match(1, 1).click();
  await phone.tap('Swap a player');
  await phone.choose(tired);
  await phone.tap(/ · resting$/);
  await apply(phone);
  await expect(phone.match(1, 1)).not.toHaveAccessibleName(new RegExp(tired));

  await phone.score(phone.match(1, 1), 21, 15);
  await proposeFor(phone, partner, 'Rest one round');
  await apply(phone);
  await expect(phone.match(2, 1)).not.toHaveAccessibleName(new RegExp(partner));
  await proposeFor(phone, `${partner} (resting)`, 'Return');
  await apply(phone);
  await phone.tab('Players');
  await expect(phone.button(new RegExp(`^${partner}, 1-0`))).toBeVisible();

  await phone.manage('Add or drop rounds');
  await phone.tap('More rounds');
  await phone.tap('Preview');
  await apply(phone);
  await phone.sees('1/5 done');
});
