import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { LessonContent, LessonDetail } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation/goBack';
import { CorrectionCards } from '@/modules/tutor/ui/CorrectionCards';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { getWordSource } from '../../logic/lessonWords';
import { listReviewedAnswers } from '../../logic/reviewedAnswers';
import {
  DESCRIBE_STEP,
  formatStepLabel,
  GAP_FILL_STEP,
  READING_STEP,
  SENTENCES_STEP,
} from '../../logic/steps';
import { listStepScores } from '../../logic/stepScores';
import { ConversationMessages } from '../ConversationMessages';
import { DeleteLessonButton } from '../DeleteLessonButton';
import { GrammarTipCard } from '../GrammarTipCard';
import { LabelledPhoto } from '../LabelledPhoto';
import { ReadingCard } from '../ReadingCard';
import { AnswerReview } from './AnswerReview';
import { PhotoWords } from './PhotoWords';
import { ScoreCard } from './ScoreCard';

const SECTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'exercises', label: 'Exercises' },
  { value: 'speaking', label: 'Speaking' },
] as const;

interface LessonReviewProps {
  lesson: LessonDetail;
  content: LessonContent;
}

/** A completed lesson, read-only. It needs nothing but the cached lesson. */
export function LessonReview({ lesson, content }: LessonReviewProps): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('overview');
  const source = getWordSource(lesson);

  function renderAnswers(step: number): ReactElement {
    return (
      <AnswerReview
        answers={listReviewedAnswers(content, lesson.stepResults, step)}
        source={source}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader trailing={<DeleteLessonButton lesson={lesson} onDeleted={goBack} />}>
          <SpanishText
            role="heading"
            text={lesson.title}
            source={source}
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          />
        </ScreenHeader>
      }
    >
      <SegmentedControl segments={SECTIONS} value={section} onChange={setSection} />
      {section === 'overview' && (
        <>
          <LabelledPhoto photo={lesson.photo} source={source} />
          <ScoreCard
            score={lesson.score}
            stepScores={listStepScores(lesson.stepResults)}
            caption={`Level ${lesson.level} · ${format(lesson.startedAt, 'd MMM yyyy')}`}
          />
          <PhotoWords title="Words" source={source} />
        </>
      )}
      {section === 'exercises' && (
        <>
          <SectionHeader title="Fill the gaps" />
          {renderAnswers(GAP_FILL_STEP)}
          <SectionHeader title="Reading" />
          <ReadingCard reading={content.reading} source={source} />
          {renderAnswers(READING_STEP)}
          <SectionHeader title="Build the sentence" />
          {renderAnswers(SENTENCES_STEP)}
          {content.sentences.map(({ tip }, index) => (
            <GrammarTipCard key={index} tip={tip} />
          ))}
        </>
      )}
      {section === 'speaking' && (
        <>
          {lesson.correction && (
            <CorrectionCards
              correction={lesson.correction}
              eyebrow={formatStepLabel(DESCRIBE_STEP)}
              source={source}
            />
          )}
          <SectionHeader title="Conversation" />
          <ConversationMessages opener={content.opener} turns={lesson.turns} source={source} />
        </>
      )}
    </Screen>
  );
}
