import { ValidationError, type Schema } from 'yup';

/** Returns one message for each invalid field of `value`, by its path. */
export function collectSchemaErrors(schema: Schema, value: unknown): Record<string, string> {
  try {
    schema.validateSync(value, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // The error of an item, such as `reminders[0]`, is shown on its field.
    return Object.fromEntries(error.inner.map(({ path, message }) => [path?.split('[')[0], message]));
  }
}

/** Returns the result of `parseInput`, or undefined when it throws a yup ValidationError for `input`. */
export function parseIfValid<Value>(
  input: unknown,
  parseInput: (input: unknown) => Value,
): Value | undefined {
  try {
    return parseInput(input);
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return undefined;
  }
}
