import { Phone } from './phone.mjs';
import { test as base, expect, watchErrors } from './test.mjs';

const CODE = /^[2-9A-HJ-NP-Z]{6}$/;
// The first call to an emulated function starts a process for it.
export const SERVER_REPLY = { timeout: 60000 };

const isServer = url => process.env.EMULATOR_PORTS.split(',').includes(url.port);

class SharingPhone extends Phone {
  setOffline = offline => this.page.context().setOffline(offline);

  /** Offline for everything but the app's own files, which a phone has with it at a restart. */
  cutOffServer = () => this.page.route(isServer, route => route.abort());
  restoreServer = () => this.page.unroute(isServer);

  synced = () => expect(this.text('Pending sync')).toHaveCount(0, SERVER_REPLY);
  notice = () => this.page.getByRole('alert').filter({ has: this.page.getByRole('button') });

  async code() {
    await expect(this.button('Copy ID')).toBeVisible(SERVER_REPLY);
    return this.text(CODE).first().textContent();
  }

  async enterCode(text) {
    await this.tap('Join with ID');
    await this.field('Session ID').fill(text);
  }

  async join(text) {
    await this.enterCode(text);
    await expect(this.find('tab', 'Schedule')).toBeVisible(SERVER_REPLY);
  }
}

/** A fresh install in a browser profile of its own. */
export const openPhone = async (context, url) => {
  // When its line drops, Firestore's browser client fetches an image from Google as a test.
  await context.route(/^https:/, route => route.abort());
  const phone = new SharingPhone(await context.newPage());
  phone.errors = watchErrors(phone.page);
  await phone.page.goto(url);
  return phone;
};

/** `newPhone()` gives an install that uses the emulators. A test fails if one logs an error. */
export const test = base.extend({
  newPhone: async ({ browser }, provide) => {
    if (!process.env.SHARED_APP_URL) throw new Error('This needs the emulators: run `npm test`.');
    const phones = [];
    await provide(async options => {
      const phone = await openPhone(await browser.newContext(options), process.env.SHARED_APP_URL);
      phones.push(phone);
      return phone;
    });
    const errors = phones.flatMap(phone => phone.errors);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    // The browser itself logs each request that fails, as they do offline.
    expect(errors.filter(error => !error.startsWith('Failed to load resource'))).toEqual([]);
  },

  /** `[organizer, member]`, both on the schedule of one session of five fixed pairs. */
  pair: async ({ newPhone }, provide) => {
    const [organizer, member] = [await newPhone(), await newPhone()];
    await organizer.startSession({ name: 'Club night', pairs: 5, courts: 2 });
    await member.join(await organizer.code());
    await provide([organizer, member]);
  },
});

export { expect };
