import { z } from 'zod';

import { SAMPLE_PROFILE_NAMES } from './sampleProfiles';

const devOptionsSchema = z.object({
  profile: z.enum(SAMPLE_PROFILE_NAMES).optional(),
  buy: z.enum(['purchased', 'pending', 'cancelled', 'failed', 'unreachable']).default('purchased'),
  restore: z.enum(['found', 'pending', 'none', 'unreachable']).default('none'),
  ownership: z.enum(['owned', 'revoked', 'unknown']).default('unknown'),
  /** `none` makes the price unavailable. */
  price: z.string().default('$14.99'),
  /** The duration of each billing call, in milliseconds. */
  delay: z.coerce.number().nonnegative().default(600),
  fontScale: z.coerce.number().positive().default(1),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Parses a query string such as `profile=month&buy=pending`. The last value of a key wins. */
export function parseDevOptions(queryString: string): DevOptions {
  const result = devOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (result.success) return result.data;
  throw new Error(`Invalid dev options "${queryString}":\n${z.prettifyError(result.error)}`);
}
