/** Short names for the JSON Schema types that the backup is made of. */
const DATE = '\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])';
const TIME = '([01]\\d|2[0-3]):[0-5]\\d';

export const matching = pattern => ({ type: 'string', pattern: `^${pattern}$` });

export const text = { type: 'string' };
export const flag = { type: 'boolean' };
export const count = { type: 'number', minimum: 0 };
export const id = matching('(?!__proto__$)[\\w-]+');
export const date = matching(DATE);
export const time = matching(TIME);
export const localDateTime = matching(`${DATE}T${TIME}`);
export const dateWithOptionalTime = matching(`${DATE}(T${TIME})?`);
export const timestamp = matching(`${DATE}T${TIME}:[0-5]\\d\\.\\d{3}Z`);
export const doseId = matching(`${DATE}/[\\w-]+`);

/** A plain name in the one folder, so that a backup cannot point outside it. */
export const fileUri = matching('attachments/[\\w-]+\\.\\w+');

export const whole = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = values => ({ type: 'string', enum: values });
export const listOf = items => ({ type: 'array', items });
export const orNull = schema => ({ ...schema, nullable: true });

export const record = (required, optional) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});
