import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { LessonContent, LessonDetail } from '@/lib/api/schema';
import { DescribePhoto } from '@/modules/tutor/ui/DescribePhoto';

import { cacheCorrection } from '../data/lesson.mutations';
import { getLessonStorageName } from '../data/lessonStorage';
import { useLessonProgress } from '../data/useLessonProgress';
import { getWordSource } from '../logic/lessonWords';
import { computeCompletion } from '../logic/progress';
import {
  DESCRIBE_STEP,
  formatStepLabel,
  GAP_FILL_STEP,
  READING_STEP,
  SENTENCES_STEP,
  STEP_COUNT,
} from '../logic/steps';
import { openLessonChat } from './lessonNavigation';
import { ConversationStep } from './steps/ConversationStep';
import { GapFillStep } from './steps/GapFillStep';
import { ReadingStep } from './steps/ReadingStep';
import { SentenceStep } from './steps/SentenceStep';
import { LessonFinish } from './summary/LessonFinish';

interface LessonPlayerProps {
  lesson: LessonDetail;
  content: LessonContent;
}

export function LessonPlayer({ lesson, content }: LessonPlayerProps): ReactElement | undefined {
  const controls = useLessonProgress(lesson, content);
  const [isFinished, setIsFinished] = useState(false);
  if (isFinished) return <LessonFinish lesson={lesson} />;

  const { step, itemIndex } = controls.progress;
  const source = getWordSource(lesson);
  const header = (
    <ScreenHeader
      leading="close"
      trailing={
        <IconButton
          icon="chatbubbles-outline"
          label="Ask the tutor"
          variant="tinted"
          onPress={() => openLessonChat(lesson.id)}
        />
      }
    >
      <ProgressBar
        label={`Step ${step} of ${STEP_COUNT}`}
        segmentCount={STEP_COUNT}
        progress={computeCompletion(controls.progress, content, lesson)}
      />
    </ScreenHeader>
  );
  const stepProps = { lesson, content, source, header, ...controls };

  switch (step) {
    case GAP_FILL_STEP: {
      const item = content.gapFill[itemIndex];
      return item && <GapFillStep {...stepProps} item={item} />;
    }
    case READING_STEP: {
      const question = content.reading.questions[itemIndex];
      return question && <ReadingStep {...stepProps} item={question} />;
    }
    case SENTENCES_STEP: {
      const item = content.sentences[itemIndex];
      return item && <SentenceStep {...stepProps} item={item} />;
    }
    case DESCRIBE_STEP:
      return (
        <DescribePhoto
          target={{ lessonId: lesson.id }}
          draftName={getLessonStorageName(lesson.id, 'description')}
          header={header}
          photo={lesson.photo}
          source={source}
          eyebrow={formatStepLabel(step)}
          prompt={content.describe}
          correction={lesson.correction}
          onCorrected={(correction) => cacheCorrection(lesson.id, correction)}
          onContinue={controls.advanceItem}
        />
      );
    default:
      return <ConversationStep {...stepProps} onFinish={() => setIsFinished(true)} />;
  }
}
