const { emptyApp } = require('./emptyApp');
const { medicines } = require('./medicines');
const { today } = require('./today');

/** A tour walks through an area, and calls `look(name, text)` on each page and sheet. */
module.exports = { emptyApp, today, medicines };
