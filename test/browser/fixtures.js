const { test: base, expect } = require('@playwright/test');

const { Person } = require('./Person');

/** Every test also fails on a console error, or on a request that leaves the preview. */
const test = base.extend({
  person: async ({ page, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('request', request => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) problems.push(`Requested ${url}`);
    });
    await provide(new Person(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect };
