import { test as base, expect } from '@playwright/test';
import { Phone } from './phone.mjs';

/** Collects what the page logs as an error or throws. */
export const watchErrors = page => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  return errors;
};

/** `phone` is a fresh install with no server. A test fails if it logs an error. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const errors = watchErrors(page);
    await page.goto(process.env.LOCAL_APP_URL);
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
