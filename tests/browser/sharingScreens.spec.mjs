import { HARD_NAMES, inspect, SCREEN_SIZES } from './support/inspect.mjs';
import { expect, SERVER_REPLY, test } from './support/sharing.mjs';

for (const viewport of SCREEN_SIZES) {
  test(`the sharing screens are sound at ${viewport.width} wide`, async ({ newPhone }) => {
    const [organizer, member] = [await newPhone(), await newPhone({ viewport })];
    await organizer.addPlayers(HARD_NAMES);
    await organizer.startSession({ name: '水曜ナイター Wednesday club night', names: 'all' });
    const code = await organizer.code();

    await member.enterCode('WWWWWW');
    await expect(member.text('No session with this ID')).toBeVisible(SERVER_REPLY);
    await inspect(member, 'join');
    await member.field('Session ID').fill(code);
    await member.code();
    await member.setOffline(true);
    await member.score(member.match(2, 1), 21, 18);
    await inspect(member, 'joined-pending');

    await organizer.score(organizer.match(2, 1), 21, 15);
    await organizer.synced();
    await member.setOffline(false);
    await member.sees('Updated by another device');
    await inspect(member, 'conflict');

    await organizer.manage('Delete session');
    await organizer.tap('Delete');
    await member.sees('No sessions yet');
    await inspect(member, 'deleted');
  });
}

test('with no server nothing is pending, and Join says why it is off', async ({ phone }) => {
  await phone.startSession({ pairs: 3 });
  await expect(phone.text(/sync/)).toHaveCount(0);
  await phone.tap('Back');
  await phone.tap('Join with ID');
  await phone.sees('Connect to join');
  await inspect(phone, 'join-without-server');
});
