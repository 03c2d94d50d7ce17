import type { ReactNode } from 'react';

import type { LessonContent, LessonDetail } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

import type { ProgressControls } from '../../data/useLessonProgress';

export interface StepProps extends ProgressControls {
  lesson: LessonDetail;
  content: LessonContent;
  source: WordSource;
  header: ReactNode;
}
