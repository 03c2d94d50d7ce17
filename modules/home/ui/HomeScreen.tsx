import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { DailyPhotoSection } from '@/modules/daily-photo/ui/DailyPhotoSection';
import { useLessons } from '@/modules/lesson/data/useLessons';
import { ContinueLessonCard } from '@/modules/lesson/ui/ContinueLessonCard';
import { ReviewCard } from '@/modules/practice/ui/ReviewCard';
import { TopicsRow } from '@/modules/topics/ui/TopicsRow';

import { HomeHeader } from './HomeHeader';
import { PastLessons } from './PastLessons';
import { SnapCard } from './SnapCard';
import { TutorCard } from './TutorCard';

export function HomeScreen(): ReactElement {
  const unfinishedLesson = useLessons().lessons?.find(({ status }) => status !== 'completed');
  return (
    <Screen isTab>
      <HomeHeader />
      <SnapCard />
      {unfinishedLesson && <ContinueLessonCard lesson={unfinishedLesson} />}
      <ReviewCard />
      <DailyPhotoSection />
      <TopicsRow />
      <TutorCard />
      <PastLessons />
    </Screen>
  );
}
