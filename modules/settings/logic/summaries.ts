const MAX_LISTED_COUNT = 3;

export function summarizeLabels(labels: string[]): string {
  if (labels.length === 0) return 'None chosen';
  const listedText = labels.slice(0, MAX_LISTED_COUNT).join(', ');
  const hiddenCount = labels.length - MAX_LISTED_COUNT;
  return hiddenCount > 0 ? `${listedText} and ${hiddenCount} more` : listedText;
}

export function formatSpeechRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}
