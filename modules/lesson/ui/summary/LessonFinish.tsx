import type { ReactElement } from 'react';

import type { LessonDetail } from '@/lib/api/schema';
import { formatCount } from '@/lib/text/formatCount';

import { getWordSource } from '../../logic/lessonWords';
import { listStepScores } from '../../logic/stepScores';
import { FinishScreen } from './FinishScreen';
import { ScoreCard } from './ScoreCard';

export function LessonFinish({ lesson }: { lesson: LessonDetail }): ReactElement {
  const { title, photo, objects, level, score, stepResults } = lesson;
  return (
    <FinishScreen
      heading="Lesson complete"
      photo={photo}
      photoTitle={title}
      source={getWordSource(lesson)}
    >
      <ScoreCard
        score={score}
        caption={`${formatCount(objects.length, 'word')} · Level ${level}`}
        stepScores={listStepScores(stepResults)}
      />
    </FinishScreen>
  );
}
