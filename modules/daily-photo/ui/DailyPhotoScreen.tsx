import { type ReactElement, useEffect, useState } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import type { DailyPhotoDetail } from '@/lib/api/schema';
import { DescribePhoto } from '@/modules/tutor/ui/DescribePhoto';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';

import { getDailyDraftName, removeOtherDailyDrafts } from '../data/dailyDraft';
import { cacheCorrection, useOpenedDailyPhoto } from '../data/dailyPhoto.queries';
import { createDailyGame, useDailyProgress } from '../data/dailyProgress';
import { getDailyWordSource } from '../logic/wordSource';
import { DailyFinish } from './DailyFinish';
import { ExploreStage } from './ExploreStage';
import { FindItStage } from './FindItStage';

const STAGES = [
  { value: 'explore', label: 'Explore' },
  { value: 'find', label: 'Find it' },
  { value: 'describe', label: 'Describe' },
] as const;

const DESCRIBE_PROMPT = {
  text: '¿Qué ves en la foto?',
  translation: 'What do you see in the photo?',
  starters: ['En la foto hay…', 'Veo…'],
};

export function DailyPhotoScreen(): ReactElement {
  const { data: dailyPhoto, error, refetch } = useOpenedDailyPhoto();
  if (dailyPhoto) {
    const key = [dailyPhoto.id, ...dailyPhoto.objects.map(({ lemma }) => lemma)].join();
    return <DailyPhotoPlayer key={key} dailyPhoto={dailyPhoto} />;
  }
  return (
    <Screen header={<ScreenHeader title="Photo of the Day" />}>
      {dailyPhoto === null && (
        <StateView
          icon="image"
          title="No photo yet"
          message="A new one arrives each day. Check back tomorrow."
        />
      )}
      {dailyPhoto === undefined &&
        (error ? <ErrorView error={error} onRetry={refetch} /> : <Skeleton heights={[420, 54]} />)}
    </Screen>
  );
}

function DailyPhotoPlayer({ dailyPhoto }: { dailyPhoto: DailyPhotoDetail }): ReactElement {
  const { id, title, photo, objects, correction } = dailyPhoto;
  const [progress, updateProgress] = useDailyProgress(dailyPhoto);
  const [isFinishOpen, setIsFinishOpen] = useState(false);
  const [showsList, setShowsList] = useState(false);
  usePrefetchMeanings([title, DESCRIBE_PROMPT.text, ...objects.map(({ example }) => example)]);
  useEffect(() => void removeOtherDailyDrafts(id), [id]);

  if (isFinishOpen && correction) {
    return <DailyFinish dailyPhoto={dailyPhoto} score={correction.score} game={progress.game} />;
  }

  const header = (
    <ScreenHeader>
      <SegmentedControl
        segments={STAGES}
        value={progress.stage}
        onChange={(stage) => updateProgress({ stage })}
      />
    </ScreenHeader>
  );
  const source = getDailyWordSource(dailyPhoto);
  const stageProps = {
    dailyPhoto,
    source,
    header,
    showsList,
    onToggleList: () => setShowsList(!showsList),
  };

  switch (progress.stage) {
    case 'explore':
      return (
        <ExploreStage
          {...stageProps}
          exploredLemmas={progress.exploredLemmas}
          onExplore={(lemma) =>
            updateProgress({ exploredLemmas: [...new Set([...progress.exploredLemmas, lemma])] })
          }
          onContinue={() => updateProgress({ stage: 'find' })}
        />
      );
    case 'find':
      return (
        <FindItStage
          {...stageProps}
          game={progress.game}
          onChange={(game) => updateProgress({ game })}
          onReplay={() => updateProgress({ game: createDailyGame(dailyPhoto) })}
          onContinue={() => updateProgress({ stage: 'describe' })}
        />
      );
    case 'describe':
      return (
        <DescribePhoto
          target={{ dailyId: id }}
          draftName={getDailyDraftName(id)}
          header={header}
          photo={photo}
          source={source}
          eyebrow="Describe the photo"
          prompt={DESCRIBE_PROMPT}
          correction={correction}
          onCorrected={(result) => cacheCorrection(id, result)}
          onContinue={() => setIsFinishOpen(true)}
        />
      );
  }
}
