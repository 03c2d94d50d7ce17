import { router } from 'expo-router';

export function openLesson(id: string): void {
  router.navigate({ pathname: '/lesson/[id]', params: { id } });
}
