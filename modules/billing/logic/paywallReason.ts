import * as z from 'zod/mini';

/** Parses the route's `reason` parameter. A missing or unknown value is a plain upgrade. */
export const paywallReasonSchema = z.catch(
  z.enum(['lesson', 'words', 'mode', 'topic', 'chat', 'upgrade']),
  'upgrade',
);

export type PaywallReason = z.infer<typeof paywallReasonSchema>;
