import type { ReactElement } from 'react';

import type { DailyPhotoDetail } from '@/lib/api/schema';
import { FinishScreen } from '@/modules/lesson/ui/summary/FinishScreen';
import { ScoreCard } from '@/modules/lesson/ui/summary/ScoreCard';

import { countFound, type FindItGame } from '../logic/findIt';
import { getDailyWordSource } from '../logic/wordSource';

interface DailyFinishProps {
  dailyPhoto: DailyPhotoDetail;
  score: number;
  game: FindItGame;
}

export function DailyFinish({ dailyPhoto, score, game }: DailyFinishProps): ReactElement {
  const { title, photo, objects } = dailyPhoto;
  const foundCount = countFound(game);
  const findItScore = {
    title: 'Find it',
    fraction: foundCount / objects.length,
    label: `${foundCount}/${objects.length}`,
  };
  const describeScore = { title: 'Describe', fraction: score / 100, label: String(score) };

  return (
    <FinishScreen
      heading="Photo complete"
      photo={photo}
      photoTitle={title}
      source={getDailyWordSource(dailyPhoto)}
    >
      <ScoreCard
        score={score}
        caption="A new photo arrives tomorrow"
        stepScores={foundCount > 0 ? [findItScore, describeScore] : [describeScore]}
      />
    </FinishScreen>
  );
}
