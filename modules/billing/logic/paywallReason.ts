import { z } from 'zod/v3';

/** Parses the route's `reason` parameter. A missing or unknown value is a plain upgrade. */
export const paywallReasonSchema = z
  .enum(['lesson', 'words', 'mode', 'topic', 'chat', 'upgrade'])
  .catch('upgrade');

export type PaywallReason = z.infer<typeof paywallReasonSchema>;
