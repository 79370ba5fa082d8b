import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] ?? defaultPort;
  const result = portSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`${variableName} is "${value}", expected an integer from 1 to 65535`);
  }
  return result.data;
}
