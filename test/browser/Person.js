const { expect } = require('@playwright/test');

const PHOTO = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

const escape = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Uses the preview as a person would: by what is written on the screen. */
class Person {
  constructor(page) {
    this.page = page;
    this.app = page.locator('#app');
    this.controls = page.locator('#controls');
    this.alert = page.locator('#alert');
  }

  /** Opens a fresh install, with the browser's clock running on from a time in Madrid. */
  async open(time = '2027-01-11T07:00') {
    await this.page.clock.install({ time: `${time}+01:00` });
    await this.page.goto('/');
  }

  async finishFirstRun(region = 'España') {
    await this.press('Entendido');
    await this.type('Su nombre', 'Rosa');
    await this.press('Continuar');
    await this.press(region);
    await this.press('Empezar');
  }

  async loadSamples() {
    await this.useControl('Load the sample household');
    await this.sees('Levotiroxina');
  }

  /** A control by its whole name, by the part before a colon, or by a pattern. */
  control(label) {
    const name = typeof label === 'string' ? new RegExp(`^${escape(label)}([:,] .*)?$`) : label;
    return ['radio', 'checkbox', 'switch', 'tab']
      .map(role => this.app.getByRole(role, { name }))
      .reduce((any, each) => any.or(each), this.app.getByRole('button', { name }))
      .first();
  }

  /** Text on the page in front, and not on those beneath it. */
  text(text) {
    return this.app.getByText(text).and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  /** Time passes before each tap, or two that happen to share a spot would be one double tap. */
  async press(label) {
    await this.page.clock.fastForward(500);
    await this.control(label).click();
  }

  async pressEach(first, ...rest) {
    await this.press(first);
    if (rest.length > 0) await this.pressEach(...rest);
  }

  type(label, text) {
    return this.app.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async pick(label, value) {
    await this.press(label);
    await this.app.locator('input.picker').fill(value);
    await this.press('Aceptar');
  }

  /** Answers the file chooser that `open` brings up. */
  async chooseFile(open, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), open()]);
    await chooser.setFiles(file);
  }

  openWithApp(file) {
    return this.chooseFile(() => this.useControl('Open a backup with the app'), file);
  }

  /** Presses a button that shares a file, and resolves to where the file was saved. */
  async download(label) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(label)]);
    return download.path();
  }

  async addPhoto() {
    await this.chooseFile(() => this.press('Elegir de mis fotos'), PHOTO);
    await expect(this.control('Ver')).toBeVisible();
  }

  sees(text) {
    return expect(this.text(text).first()).toBeVisible();
  }

  doesNotSee(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  useControl(name) {
    return this.controls.getByRole('button', { name, exact: true }).click();
  }

  turnOff(label) {
    return this.controls.getByLabel(label).uncheck();
  }

  turnOn(label) {
    return this.controls.getByLabel(label).check();
  }

  seesHandOff(text) {
    return expect(this.controls).toContainText(text);
  }
}

module.exports = { Person };
