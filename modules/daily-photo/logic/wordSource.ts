import type { DailyPhotoDetail } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

export function getDailyWordSource({ photo, objects, language }: DailyPhotoDetail): WordSource {
  return { photo, objects, language };
}
