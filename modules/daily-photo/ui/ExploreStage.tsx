import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import type { DailyObject } from '@/lib/api/schema';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

import { findObjectAt } from '../logic/hitTest';
import { HotspotPhoto } from './HotspotPhoto';
import { StageCaption, type StageProps } from './StageCaption';

interface ExploreStageProps extends StageProps {
  exploredLemmas: string[];
  onExplore: (lemma: string) => void;
}

export function ExploreStage({
  dailyPhoto: { title, photo, objects },
  source,
  header,
  showsList,
  onToggleList,
  exploredLemmas,
  onExplore,
  onContinue,
}: ExploreStageProps): ReactElement {
  const [selectedObject, setSelectedObject] = useState<DailyObject>();

  function selectObject(object: DailyObject | undefined): void {
    setSelectedObject(object);
    if (!object) return;
    playSelectionHaptic();
    onExplore(object.lemma);
    openWordSheet({ sense: object, source });
  }

  const markers = objects.map((object) => ({
    position: object.position,
    label: exploredLemmas.includes(object.lemma) ? formatHeadword(object) : undefined,
    isSelected: object.lemma === selectedObject?.lemma,
    onPress: () => selectObject(object),
  }));

  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button label="Play Find it" onPress={onContinue} />
        </Footer>
      }
    >
      <StageCaption showsList={showsList} onToggleList={onToggleList}>
        <SpanishText role="heading" text={title} source={source} variant="row" />
        <AppText variant="caption" color="textMuted">
          {exploredLemmas.length === 0
            ? 'Tap anything to hear its name'
            : `${exploredLemmas.length} of ${objects.length} discovered`}
        </AppText>
      </StageCaption>
      {showsList ? (
        <WordSenseList
          senses={objects}
          source={source}
          onSelect={({ lemma }) => onExplore(lemma)}
        />
      ) : (
        <HotspotPhoto
          source={source}
          photo={photo}
          markers={markers}
          knownObjects={objects.filter(({ lemma }) => exploredLemmas.includes(lemma))}
          outlinedObject={selectedObject}
          onTap={(position) => selectObject(findObjectAt(objects, position))}
        />
      )}
    </Screen>
  );
}
