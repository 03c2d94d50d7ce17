import { randomUUID } from 'node:crypto';

import type { TestLearner } from './learners';

/** Sends "Mensaje 1" to "Mensaje <count>" through the API. */
export async function sendChatMessages(learner: TestLearner, count: number) {
  for (let number = 1; number <= count; number++) {
    await learner.api.POST('/chat', { body: { id: randomUUID(), text: `Mensaje ${number}` } });
  }
}
