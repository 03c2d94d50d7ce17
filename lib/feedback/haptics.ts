import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export type Outcome = 'correct' | 'almost' | 'incorrect';

const FEEDBACK_TYPES: Record<Outcome, NotificationFeedbackType> = {
  correct: NotificationFeedbackType.Success,
  almost: NotificationFeedbackType.Warning,
  incorrect: NotificationFeedbackType.Error,
};

export function playOutcomeHaptic(outcome: Outcome): void {
  void notificationAsync(FEEDBACK_TYPES[outcome]);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
