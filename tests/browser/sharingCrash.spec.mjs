import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { serveApp } from '../../scripts/lib/serveApp.mjs';
import { inspect } from './support/inspect.mjs';
import { expect, openPhone, test } from './support/sharing.mjs';

const NAMES = ['Aoi', 'Renji', 'Minato', '佐藤'];
const received = [];
let sentry, app;

test.beforeAll(async () => {
  sentry = createServer(async (request, response) => {
    received.push(await text(request));
    response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const { EMULATOR_HOST, EMULATOR_PORTS } = process.env;
  const SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
  app = await serveApp({ settings: { EMULATOR_HOST, EMULATOR_PORTS, SENTRY_DSN } });
});

test.afterAll(async () => {
  sentry.close();
  await app.stop();
});

test('a crash keeps the data, and its report holds no name, ID or uid', async ({ context }) => {
  const phone = await openPhone(context, app.url);
  await phone.addPlayers(NAMES);
  const creating = phone.page.waitForResponse(
    response => response.url().endsWith('/createSession') && response.status() === 200,
    { timeout: 90000 },
  );
  await phone.startSession({ name: 'Club night', names: 'all' });
  const { id, code, ownerUid } = (await (await creating).json()).result.session;
  const secrets = [...NAMES, 'Club night', id, code, ownerUid];
  await phone.score(phone.match(1, 1), 21, 15);
  await phone.synced();

  // An unhandled error, and then one in drawing: the result sheet normalizes what is typed.
  await phone.page.evaluate(message => {
    setTimeout(() => {
      throw new RangeError(message);
    });
    const { normalize } = String.prototype;
    window.repair = () => Object.assign(String.prototype, { normalize });
    Object.assign(String.prototype, {
      normalize() {
        throw new TypeError(message);
      },
    });
  }, secrets.join(' '));
  await phone.match(2, 1).click();
  await phone.sees('Something went wrong');
  await phone.page.evaluate(() => {
    window.repair();
  });
  await inspect(phone, 'crash');

  const reports = () => received.join('\n');
  await expect.poll(reports).toMatch(/"type":"RangeError".*"lineno"/);
  await expect.poll(reports).toMatch(/"type":"TypeError".*"lineno"/);
  expect(secrets.filter(secret => reports().includes(secret))).toEqual([]);
  expect(reports()).not.toMatch(/"(breadcrumbs|user|request)"/);

  await phone.tap('Back to Home');
  await phone.sees('1/3 done');
});
