import type { LearnerProfile } from '@/lib/api/schema';
import { formatLocalDate } from '@/lib/dates/localTime';
import type { Learner } from '@/modules/auth/data/learner';

export function buildProfile(overrides: Partial<LearnerProfile> = {}): LearnerProfile {
  return {
    nativeLanguage: 'en',
    level: 'A2',
    goals: ['travel'],
    interests: ['food'],
    voiceId: 'lucia',
    speechRate: 1,
    reminderOn: false,
    reminderTime: '19:00',
    timezone: 'Europe/Madrid',
    pushToken: null,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Learner> = {}): Learner {
  return {
    userId: '7d0f2c1e-5b8a-4c3d-9e6f-1a2b3c4d5e6f',
    email: 'learner@example.com',
    profile: buildProfile(),
    entitlement: { tier: 'free', expiresAt: null },
    streak: { current: 0, longest: 0, lastActiveDate: null, recentActiveDates: [] },
    quota: {
      localDate: formatLocalDate(new Date()),
      dailyLessonLimit: 1,
      remainingLessonCount: 1,
      dailyChatMessageLimit: 10,
      remainingChatMessageCount: 10,
      savedWordLimit: 50,
    },
    ...overrides,
  };
}
