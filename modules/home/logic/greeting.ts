/** Spanish greetings follow the meals: the afternoon lasts until about 20:00. */
export function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 13) return '¡Buenos días!';
  if (hour >= 13 && hour < 20) return '¡Buenas tardes!';
  return '¡Buenas noches!';
}
