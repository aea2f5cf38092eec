import { z } from 'zod';

import { optionalNameSchema, requiredNameSchema } from '../fieldSchemas';

/**
 * `defaultName` is a default category's name in the app's language. Such a category stores null for
 * that name and for an empty one, so that it goes on following the language.
 */
export function createCategoryFormSchema(
  otherNames: readonly string[],
  defaultName: string | null,
): z.ZodType<{ name: string | null }, { name: string }> {
  const isTaken = (name: string | null): boolean =>
    otherNames.some((other) => other.toLowerCase() === name?.toLowerCase());
  const nameSchema: z.ZodType<string | null, string> =
    defaultName === null ? requiredNameSchema : optionalNameSchema;
  return z.object({
    name: nameSchema
      .refine((name) => !isTaken(name ?? defaultName), 'wedding.categoryNameTaken')
      .transform((name) => (name === defaultName ? null : name)),
  });
}
