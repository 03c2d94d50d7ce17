import { useState } from 'react';
import { z } from 'zod/v3';

import type { DailyPhotoDetail } from '@/lib/api/schema';
import { readStoredValue } from '@/lib/storage/accountStorage';
import { useStoredState } from '@/lib/storage/useStoredState';

import { createGame, findItGameSchema, matchesLemmas } from '../logic/findIt';

/** Only the latest photo's progress is kept. */
const STORAGE_NAME = 'dailyPhotoProgress';

const progressSchema = z.object({
  dailyId: z.string(),
  stage: z.enum(['explore', 'find', 'describe']),
  exploredLemmas: z.array(z.string()),
  game: findItGameSchema,
});

export type DailyProgress = z.infer<typeof progressSchema>;
export type DailyStage = DailyProgress['stage'];

function listLemmas({ objects }: DailyPhotoDetail): string[] {
  return objects.map(({ lemma }) => lemma);
}

export function createDailyGame(dailyPhoto: DailyPhotoDetail): DailyProgress['game'] {
  return createGame(listLemmas(dailyPhoto), Math.random);
}

function matchesPhoto(progress: DailyProgress, dailyPhoto: DailyPhotoDetail): boolean {
  return progress.dailyId === dailyPhoto.id && matchesLemmas(progress.game, listLemmas(dailyPhoto));
}

/** Returns the stage at which the learner left `dailyPhoto`, or null if it is not started. */
export function readDailyStage(dailyPhoto: DailyPhotoDetail): DailyStage | null {
  const { data: progress } = progressSchema.safeParse(readStoredValue(STORAGE_NAME));
  return progress && matchesPhoto(progress, dailyPhoto) ? progress.stage : null;
}

/** Key the component by the photo's id and objects. */
export function useDailyProgress(
  dailyPhoto: DailyPhotoDetail,
): [DailyProgress, (changes: Partial<DailyProgress>) => void] {
  const [newProgress] = useState<DailyProgress>(() => ({
    dailyId: dailyPhoto.id,
    stage: 'explore',
    exploredLemmas: [],
    game: createDailyGame(dailyPhoto),
  }));
  const [storedProgress, storeProgress] = useStoredState(STORAGE_NAME, progressSchema, newProgress);
  const progress = matchesPhoto(storedProgress, dailyPhoto) ? storedProgress : newProgress;
  return [progress, (changes) => storeProgress({ ...progress, ...changes })];
}
