import { HARD_NAMES, inspect, SCREEN_SIZES } from './support/inspect.mjs';
import { test } from './support/test.mjs';

const NAMES = [...HARD_NAMES, 'Aoi', 'Ben', 'Chloe', 'Dev', 'Emi'];

for (const size of SCREEN_SIZES) {
  test(`an evening's screens fit and are accessible at ${size.width} wide`, async ({ phone }) => {
    const look = name => inspect(phone, name);
    const lookAndClose = async name => {
      await look(name);
      await phone.tap('Close');
    };
    await phone.page.setViewportSize(size);
    await look('home-empty');

    await phone.tab('Players');
    await look('roster-empty');
    await phone.tap('Paste a list');
    await phone.field('Names').fill([...NAMES, 'aoi'].join('\n'));
    await look('roster-paste');
    await phone.tap('Add 10 players');
    await look('roster');
    await phone.tap('Edit Aoi');
    await lookAndClose('roster-edit');

    await phone.tab('Home');
    await phone.tap('New session');
    await look('form-simple');
    await phone
      .field('Name (optional)')
      .fill('土曜ナイター Saturday doubles at the Riverside sports hall');
    await phone.choose('Detailed');
    await phone.choose('Fixed pairs');
    await phone.toggle('Position split');
    await phone.tap('Select all');
    await look('form-check-in');
    await phone.tap('Positions');
    await lookAndClose('form-positions');
    await phone.tap('Auto pair');
    await phone
      .button(/^Undo pair/)
      .last()
      .click();
    await look('form-pairs');
    await phone.choose('Rotating partners');
    await phone.tap('Generate');
    await phone.button('Start').waitFor();
    await look('preview');

    await phone.tap('Start');
    await look('schedule');
    await phone.tab('Ranking');
    await look('ranking-empty');
    await phone.tab('Schedule');
    await phone.score(phone.match(1, 1), 21, 15);
    await phone.score(phone.match(1, 2), 19, 21);
    await phone.match(2, 1).click();
    await phone.typeScores(10, 10);
    await look('result');
    await phone.typeScores(21, 10);
    await phone.tap('Save');
    await phone.match(2, 2).click();
    await phone.toggle('Mark in progress');
    await phone.tap('This is me');
    await look('self');
    await phone.check(HARD_NAMES[1]);
    await look('schedule-under-way');
    await phone.match(3, 1).click();
    await phone.tap('Swap a player');
    await phone.page.getByRole('radio').first().click();
    await lookAndClose('swap');
    await phone.tab('Ranking');
    await look('ranking');
    await phone.tab('Players');
    await look('players');
    await phone.tap(/^Maximiliana/);
    await lookAndClose('player');

    await phone.tap('Manage session');
    await lookAndClose('menu');
    for (const item of ['Add a latecomer', 'Change courts', 'Edit name']) {
      await phone.manage(item);
      await lookAndClose(`menu-${item.split(' ').pop()}`);
    }
    await phone.manage('Rest, leave or return');
    await phone.check(HARD_NAMES[2]);
    await look('menu-presence');
    await phone.tap('Leave');
    await phone.sees('will remain');
    await look('change');
    await phone.tap('Apply');
    await phone.tap('Back');
    await look('home');
    await phone.tap(/Riverside/);
    await phone.manage('Finish session');
    await look('finish');
    await phone.tap('Finish');
    await look('finished');
  });
}
