import { listStoredNames, removeStoredValues } from '@/lib/storage/accountStorage';

const NAME_PREFIX = 'dailyPhotoDraft:';

export function getDailyDraftName(dailyId: string): string {
  return NAME_PREFIX + dailyId;
}

/** Removes the unsent descriptions of every photo but `dailyId`. Those cannot be opened again. */
export function removeOtherDailyDrafts(dailyId: string): Promise<void> {
  const currentName = getDailyDraftName(dailyId);
  return removeStoredValues(listStoredNames(NAME_PREFIX).filter((name) => name !== currentName));
}
