import { router } from 'expo-router';

import type { PracticeMode } from '../logic/exercise';
import { formatScopeParams } from '../logic/practiceParams';
import type { PracticeScope } from '../logic/selectWords';

/** Opens the practice picker, for all saved words unless `scope` narrows them. */
export function openPractice(scope: Partial<PracticeScope> = {}): void {
  router.push({ pathname: '/practice', params: formatScopeParams(scope) });
}

export function openPracticeSession(mode: PracticeMode, scope: Partial<PracticeScope> = {}): void {
  router.push({ pathname: '/practice/session', params: { mode, ...formatScopeParams(scope) } });
}
