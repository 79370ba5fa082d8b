import { z } from 'zod';

/**
 * The array schema of every request. `z.array(element).max(n)` reports an issue for each invalid
 * element before it checks the length, which lets one request exhaust the heap. This schema checks
 * the length first, then stops at the first invalid element.
 */
export function createBoundedArraySchema<T>(
  elementSchema: z.ZodType<T>,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
): z.ZodType<T[], T[]> {
  return z
    .array(z.any())
    .min(minLength)
    .max(maxLength)
    .transform((inputs, context) => {
      const elements: T[] = [];
      for (const [index, input] of inputs.entries()) {
        const result = elementSchema.safeParse(input);
        if (!result.success) {
          const [issue] = result.error.issues;
          if (issue) context.addIssue({ ...issue, path: [index, ...issue.path] });
          return z.NEVER;
        }
        elements.push(result.data);
      }
      return elements;
    });
}
