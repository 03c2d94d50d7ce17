import { Fragment, type ReactElement } from 'react';

import type { ConversationTurn, TutorUtterance } from '@/lib/api/schema';
import { LearnerMessage } from '@/modules/tutor/ui/LearnerMessage';
import { TutorMessage } from '@/modules/tutor/ui/TutorMessage';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

interface ConversationMessagesProps {
  opener: TutorUtterance;
  turns: readonly ConversationTurn[];
  source: WordSource;
}

export function ConversationMessages({
  opener,
  turns,
  source,
}: ConversationMessagesProps): ReactElement {
  return (
    <>
      <TutorMessage text={opener.text} translation={opener.translation} source={source} />
      {turns.map(({ id, original, improved, notes, reply }) => (
        <Fragment key={id}>
          <LearnerMessage text={original} betterVersion={improved} notes={notes} source={source} />
          <TutorMessage text={reply.text} translation={reply.translation} source={source} />
        </Fragment>
      ))}
    </>
  );
}
