import type { PaywallReason } from './paywallReason';

export const PAYWALL_COPY: Record<PaywallReason, { title: string; message: string }> = {
  lesson: {
    title: 'Keep going with Premium',
    message: "You've used today's free lesson. The next one opens at midnight.",
  },
  words: {
    title: 'Keep every word',
    message: 'Your free word list is full. Those words stay saved, and Premium has no limit.',
  },
  mode: {
    title: 'Practise in every mode',
    message: 'Flashcards are free. Premium adds multiple choice, listening, typing and matching.',
  },
  topic: {
    title: 'Open every topic',
    message: 'Premium unlocks them all, and makes new ones on any subject you name.',
  },
  chat: {
    title: 'Keep on talking',
    message: "You've sent today's free messages. You get more at midnight.",
  },
  upgrade: {
    title: 'Ojeada Premium',
    message: 'Turn everything you see into Spanish, as often as you like.',
  },
};
