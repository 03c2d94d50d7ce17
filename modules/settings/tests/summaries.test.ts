import { summarizeLabels } from '../logic/summaries';

it.each([
  [[], 'None chosen'],
  [['Art', 'Film', 'Food'], 'Art, Film, Food'],
  [['Art', 'Film', 'Food', 'Music', 'Tech'], 'Art, Film, Food and 2 more'],
])('summarizes %j as "%s"', (labels, expectedSummary) => {
  expect(summarizeLabels(labels)).toBe(expectedSummary);
});
