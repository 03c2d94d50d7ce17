import { router } from 'expo-router';

/** Closes the lesson and every screen between it and Home. */
export function returnHome(): void {
  router.dismissTo('/');
}

export function openLessonChat(lessonId: string): void {
  router.navigate({ pathname: '/chat', params: { lessonId } });
}
