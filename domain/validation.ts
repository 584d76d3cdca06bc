import type {Schema} from 'yup';

export type FieldSchemas<Fields> = {
  [Field in keyof Fields]?: Schema<Fields[Field]>;
};

/** Returns the fields of `stored` that pass their own schema, so that one invalid field loses no other. */
export function pickValidFields<Fields>(
  schemas: FieldSchemas<Fields>,
  stored: object,
): Partial<Fields> {
  const schemaByField = new Map<string, Schema | undefined>(
    Object.entries(schemas),
  );
  const validEntries = Object.entries(stored).filter(([field, value]) =>
    schemaByField.get(field)?.isValidSync(value, {strict: true}),
  );
  return Object.fromEntries(validEntries) as Partial<Fields>;
}

/** Returns undefined for malformed JSON. */
export function parseStoredJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
