import * as z from 'zod/mini';

/** A field that reads as `null` when it is missing or malformed. */
export const orNull = <T extends z.ZodMiniType>(
  schema: T,
): z.ZodMiniCatch<z.ZodMiniNullable<T>> => z.catch(z.nullable(schema), null);

/** The rows that fit the schema, so that one bad row costs only itself. */
export const validRows = <T>(
  schema: z.ZodMiniType<T>,
  rows: readonly unknown[],
): T[] =>
  rows.flatMap((row) => {
    const parsed = schema.safeParse(row);
    return parsed.success ? [parsed.data] : [];
  });
