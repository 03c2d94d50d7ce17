import type { LessonDetail, PhotoObject, Position } from '@/lib/api/schema';
import { findExampleForms, type WordSource } from '@/modules/vocabulary/logic/wordSource';

import { fillGap } from './grading';

type MarkedObject = PhotoObject & { position: Position };

export function getWordSource({ id, photo, objects, language }: LessonDetail): WordSource {
  return { lessonId: id, photo, objects, language };
}

function listMarkedObjects(objects: readonly PhotoObject[]): MarkedObject[] {
  return objects.filter((object): object is MarkedObject => object.position !== null);
}

/** Returns the marked objects that `text` names, in the singular or the plural. */
export function findMentionedObjects(
  objects: readonly PhotoObject[],
  text: string,
): MarkedObject[] {
  return listMarkedObjects(objects).filter(
    (object) => findExampleForms({ ...object, example: text }).length > 0,
  );
}

/** Returns the position that a cropped photo keeps in view for `text`: at most one object's. */
export function findPhotoFocus(objects: readonly PhotoObject[], text: string): Position[] {
  return findMentionedObjects(objects, text)
    .slice(0, 1)
    .map(({ position }) => position);
}

/** Returns every Spanish text of `lesson` in which the learner can tap a word. */
export function listSpanishTexts({ title, content, correction, turns }: LessonDetail): string[] {
  if (!content) return [];
  const { gapFill, reading, sentences, describe, opener } = content;
  return [
    title,
    ...gapFill.map((item) => fillGap(item, [...item.acceptedAnswers, ...item.options].join(' '))),
    reading.title,
    reading.text,
    ...reading.questions.flatMap(({ question, options }) => [question, ...options]),
    ...sentences.map(({ sentence }) => sentence),
    describe.text,
    opener.text,
    ...(correction ? [correction.corrected, correction.improved] : []),
    ...turns.flatMap(({ improved, reply }) => [improved, reply.text]),
  ];
}
