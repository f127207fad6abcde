const axe = require('axe-core');

const { findLayoutProblems } = require('./findLayoutProblems');
const { test, expect } = require('./fixtures');
const tours = require('./tours');

const SCREENS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The last is the app's 200% times the largest size that iOS offers. */
const TEXT_SIZES = { 100: 1, 200: 2, largest: 2 * 3.571 };

const NAME_RULES = ['button-name', 'label', 'aria-toggle-field-name', 'aria-dialog-name'];

/** With SCREENSHOTS set to a folder, every screen is saved there, stretched to show all of it. */
const saveScreenshot = async (page, file) => {
  const screen = page.viewportSize();
  const hidden = await page.evaluate(() =>
    [...document.querySelectorAll('#app div:not([aria-hidden=true] *)')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight)
  );
  await page.setViewportSize({ ...screen, height: screen.height + Math.max(0, ...hidden) });
  await page.mouse.move(0, 0);
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${file}.png`, animations: 'disabled' });
  await page.setViewportSize(screen);
};

const checkScreen = async (page, setting, name) => {
  await expect.poll(() => page.evaluate(findLayoutProblems), { message: name }).toEqual([]);
  const { violations } = await page.evaluate(
    runOnly => window.axe.run('#app', { runOnly }),
    NAME_RULES
  );
  expect(violations, name).toEqual([]);
  if (process.env.SCREENSHOTS) await saveScreenshot(page, `${setting}/${name}`);
};

const settings = SCREENS.flatMap(viewport =>
  ['light', 'dark'].flatMap(colorScheme =>
    Object.keys(TEXT_SIZES).map(size => ({ viewport, colorScheme, size }))
  )
);

settings.forEach(({ viewport, colorScheme, size }) => {
  const setting = `${viewport.width}-${colorScheme}-${size}`;

  test.describe(setting, () => {
    test.use({ viewport, colorScheme });

    Object.entries(tours).forEach(([area, tour]) => {
      test(`every screen of ${area} is whole and usable`, async ({ person, page }) => {
        await page.addInitScript(axe.source);
        await page.addInitScript(fontScale => {
          localStorage['preview-phone'] ??= JSON.stringify({ fontScale });
        }, TEXT_SIZES[size]);
        await person.open('2027-01-11T08:05');

        await tour(person, async (name, text) => {
          await person.sees(text);
          await checkScreen(page, setting, name);
        });
      });
    });
  });
});
