import { useCalendars } from 'expo-localization';

export function useIs24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? false;
}
