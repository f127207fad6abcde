/**
 * The one ordered list of format changes. The first entry turns version 1 into 2, and so on:
 *
 *   { stored: values => values, backup: data => data }
 *
 * `stored` gets every stored value by key, and `backup` gets a backup's JSON. Each returns the same
 * in the next version. docs/data.md says what else a new entry needs.
 */
export const MIGRATIONS = [];

export const versionAfter = migrations => migrations.length + 1;

export const FORMAT_VERSION = versionAfter(MIGRATIONS);

export const migrate = (data, { kind, from, migrations = MIGRATIONS }) =>
  migrations.slice(from - 1).reduce((older, step) => step[kind](older), data);
