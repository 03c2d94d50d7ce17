import type { EntitlementSummary } from '@/lib/api/schema';

interface SubscriptionStatus {
  title: string;
  detail: string;
}

export function describeSubscription({ tier, expiresAt }: EntitlementSummary): SubscriptionStatus {
  const date =
    expiresAt &&
    new Date(expiresAt).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  if (tier === 'premium') {
    return { title: 'Premium', detail: date ? `Active until ${date}` : 'Active' };
  }
  return { title: 'Free plan', detail: date ? `Premium ended on ${date}` : 'One lesson a day' };
}
