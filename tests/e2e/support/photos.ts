import { readFile } from 'node:fs/promises';

import type { TestLearner } from './learners';

/** Uploads a file of dev/photos through the API, and returns the photo with its analysis. */
export async function uploadSamplePhoto(learner: TestLearner, fileName: string) {
  const formData = new FormData();
  formData.append('file', new Blob([await readFile(`dev/photos/${fileName}`)]), fileName);
  const { data: photo } = await learner.api.POST('/photos', { body: formData });
  return photo;
}
