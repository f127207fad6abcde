const { appointments } = require('./appointments');
const { emptyApp } = require('./emptyApp');
const { household } = require('./household');
const { medicines } = require('./medicines');
const { settings } = require('./settings');
const { today } = require('./today');

/** A tour walks through an area, and calls `look(name, text)` on each page and sheet. */
module.exports = { emptyApp, today, medicines, appointments, household, settings };
