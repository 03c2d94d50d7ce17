import { listStoredNames, openAccountStorage } from '@/lib/storage/accountStorage';
import { writeDraft } from '@/modules/tutor/data/drafts';

import { getDailyDraftName, removeOtherDailyDrafts } from '../data/dailyDraft';

it("keeps only the current photo's draft", async () => {
  await openAccountStorage('learner');
  writeDraft(getDailyDraftName('yesterday'), 'Veo un gato');
  writeDraft(getDailyDraftName('today'), 'Veo una mesa');

  await removeOtherDailyDrafts('today');

  expect(listStoredNames('')).toEqual([getDailyDraftName('today')]);
});
