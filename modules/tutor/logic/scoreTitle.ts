/** Returns the headline for a score from 0 to 100. */
export function getScoreTitle(score: number): string {
  if (score >= 90) return 'Excellent work';
  if (score >= 75) return 'Well done';
  if (score >= 50) return 'Good start';
  return 'Keep going';
}
