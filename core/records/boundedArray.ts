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
  const elementsSchema = z.custom<unknown[]>().superRefine((elements, context) => {
    for (const [index, element] of elements.entries()) {
      const issue = elementSchema.safeParse(element).error?.issues[0];
      if (issue) return context.addIssue({ ...issue, path: [index, ...issue.path] });
    }
  });
  return z
    .array(z.any())
    .min(minLength)
    .max(maxLength)
    .pipe(elementsSchema.pipe(z.array(elementSchema)));
}
