import fc from 'fast-check';

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  'constructor',
  "'; --",
  '%',
  '../..',
  '-1',
  '1e99',
  'NaN',
  '9'.repeat(30),
  '0000-00-00',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];

export const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 })
);

const instant = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString());

const BY_FORMAT = {
  'date-time': instant,
  date: instant.map((time) => time.slice(0, 10)),
  email: fc.emailAddress(),
  uuid: fc.uuid(),
};

function objectFrom(
  { properties = {}, required = [], propertyNames, additionalProperties },
  known
) {
  if (propertyNames) {
    return fc.dictionary(
      valid(propertyNames, known),
      fromSchema(additionalProperties, known),
      { maxKeys: 3 }
    );
  }
  const fields = Object.entries(properties).map(([name, schema]) => {
    const value = fromSchema(schema, known);
    return [
      name,
      known[name]
        ? fc.oneof(value, {
            weight: 5,
            arbitrary: fc.constantFrom(...known[name]),
          })
        : value,
    ];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

function valid(schema, known) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices)
    return fc.oneof(...choices.map((choice) => valid(choice, known)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format in BY_FORMAT) return BY_FORMAT[schema.format];
  switch (schema.type) {
    case 'object':
      return objectFrom(schema, known);
    case 'array':
      return fc.array(fromSchema(schema.items ?? {}, known), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.integer({ min: -1, max: 12 });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.oneof(
        fc.string({ minLength: 1 }),
        fc.constantFrom(...AWKWARD_TEXT)
      );
  }
}

/** Mostly values that fit a JSON Schema, some junk. `known` gives real values by field name. */
export const fromSchema = (schema, known) =>
  fc.oneof({ weight: 12, arbitrary: valid(schema, known) }, junk);
