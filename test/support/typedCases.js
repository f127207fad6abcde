import typedInput from '../cases/typedInput.json';

/** What people type for one kind of field, each with the parser's right result. */
export const typedCases = kind =>
  typedInput.cases
    .filter(row => row.kind === kind)
    .map(({ typed, region, expect: value, refuse }) => ({
      typed,
      region,
      result: refuse ? { error: refuse } : { value },
    }));
