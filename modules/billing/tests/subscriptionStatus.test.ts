import { describeSubscription } from '../logic/subscriptionStatus';

it.each([
  ['premium', '2027-03-01T12:00:00Z', 'Premium', 'Active until 1 March 2027'],
  ['free', '2027-01-02T12:00:00Z', 'Free plan', 'Premium ended on 2 January 2027'],
  ['free', null, 'Free plan', 'One lesson a day'],
] as const)('describes tier %s with expiresAt %s', (tier, expiresAt, title, detail) => {
  expect(describeSubscription({ tier, expiresAt })).toEqual({ title, detail });
});
