import { router } from 'expo-router';

import type { PracticeMode } from '../logic/exercise';
import { formatScopeParams } from '../logic/practiceParams';
import type { PracticeScope } from '../logic/selectWords';

/** Opens the practice picker, for all saved words unless `scope` narrows them. */
export function openPractice(scope: Partial<PracticeScope> = {}): void {
  router.navigate({ pathname: '/practice', params: formatScopeParams(scope) });
}

export function openPracticeSession(mode: PracticeMode, scope: Partial<PracticeScope> = {}): void {
  router.navigate({ pathname: '/practice/session', params: { mode, ...formatScopeParams(scope) } });
}
