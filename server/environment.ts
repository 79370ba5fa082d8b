import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const groupTextSchema = z.string('Expected a value, as others of its group are set');

/** Accepts line breaks that are written as `\n`. */
export const privateKeySchema = groupTextSchema
  .startsWith('-----BEGIN PRIVATE KEY-----', 'Expected a PEM private key')
  .transform((key) => key.replaceAll('\\n', '\n'));

/** A blank variable counts as unset. The error names every invalid variable and no value. */
export function parseVariables<T>(environment: Environment, schema: z.ZodType<T>): T {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: values, error } = schema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return values;
}

/** Returns null when no variable of `schema` is set. Otherwise all of them are required. */
export function parseVariableGroup<T>(
  environment: Environment,
  schema: z.ZodPipe<z.ZodObject, z.ZodType<T>>,
): T | null {
  const isConfigured = Object.keys(schema.in.shape).some((name) => environment[name]?.trim());
  return isConfigured ? parseVariables(environment, schema) : null;
}
