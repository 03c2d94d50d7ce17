import { listStoredNames, removeStoredValues } from '@/lib/storage/accountStorage';

/** Returns the account storage name of one value of an unfinished lesson, such as a draft. */
export function getLessonStorageName(lessonId: string, valueName: string): string {
  return `lesson:${lessonId}:${valueName}`;
}

export function removeLessonStorage(lessonId: string): Promise<void> {
  return removeStoredValues(listStoredNames(getLessonStorageName(lessonId, '')));
}
