import type { IconName } from '@/components/Icon';
import type { Goal, Interest, Level, NativeLanguage } from '@/lib/api/schema';

// Each record is keyed by an API type, so a value added on the server fails to compile here.

export const LANGUAGE_OPTIONS: Record<NativeLanguage, { label: string; nativeLabel: string }> = {
  en: { label: 'English', nativeLabel: 'English' },
  ar: { label: 'Arabic', nativeLabel: 'العربية' },
  zh: { label: 'Chinese', nativeLabel: '中文' },
  da: { label: 'Danish', nativeLabel: 'Dansk' },
  nl: { label: 'Dutch', nativeLabel: 'Nederlands' },
  fr: { label: 'French', nativeLabel: 'Français' },
  de: { label: 'German', nativeLabel: 'Deutsch' },
  hi: { label: 'Hindi', nativeLabel: 'हिन्दी' },
  it: { label: 'Italian', nativeLabel: 'Italiano' },
  ja: { label: 'Japanese', nativeLabel: '日本語' },
  ko: { label: 'Korean', nativeLabel: '한국어' },
  no: { label: 'Norwegian', nativeLabel: 'Norsk' },
  pl: { label: 'Polish', nativeLabel: 'Polski' },
  pt: { label: 'Portuguese', nativeLabel: 'Português' },
  ru: { label: 'Russian', nativeLabel: 'Русский' },
  sv: { label: 'Swedish', nativeLabel: 'Svenska' },
  th: { label: 'Thai', nativeLabel: 'ไทย' },
  tr: { label: 'Turkish', nativeLabel: 'Türkçe' },
  vi: { label: 'Vietnamese', nativeLabel: 'Tiếng Việt' },
};

/** In ascending order. */
export const LEVEL_OPTIONS: Record<Level, { label: string; description: string }> = {
  A1: { label: 'Just starting', description: 'A few words at most' },
  A2: { label: 'Basics', description: 'I can order and ask the way' },
  B1: { label: 'Getting by', description: 'I can talk about my day' },
  B2: { label: 'Confident', description: 'I follow most conversations' },
  C1: { label: 'Advanced', description: 'I can work in Spanish' },
  C2: { label: 'Near native', description: 'I want the fine detail' },
};

export const GOAL_OPTIONS: Record<Goal, { label: string; description: string; icon: IconName }> = {
  travel: { label: 'Travel', description: 'Get around, order, ask', icon: 'airplane' },
  work: { label: 'Work', description: 'Meetings and colleagues', icon: 'briefcase' },
  study: { label: 'Study', description: 'Classes and exams', icon: 'school' },
  moving_abroad: { label: 'Moving abroad', description: 'Housing and paperwork', icon: 'home' },
  daily_life: { label: 'Daily life', description: 'Family, friends, errands', icon: 'people' },
};

export const INTEREST_OPTIONS: Record<Interest, { label: string; icon: IconName }> = {
  food: { label: 'Food', icon: 'restaurant' },
  travel: { label: 'Travel', icon: 'map' },
  nature: { label: 'Nature', icon: 'leaf' },
  animals: { label: 'Animals', icon: 'paw' },
  music: { label: 'Music', icon: 'musical-notes' },
  film: { label: 'Film', icon: 'film' },
  books: { label: 'Books', icon: 'book' },
  art: { label: 'Art', icon: 'color-palette' },
  history: { label: 'History', icon: 'hourglass' },
  sports: { label: 'Sports', icon: 'football' },
  technology: { label: 'Tech', icon: 'hardware-chip' },
  fashion: { label: 'Fashion', icon: 'shirt' },
};

export const LANGUAGES = Object.keys(LANGUAGE_OPTIONS) as NativeLanguage[];
export const LEVELS = Object.keys(LEVEL_OPTIONS) as Level[];
export const GOALS = Object.keys(GOAL_OPTIONS) as Goal[];
export const INTERESTS = Object.keys(INTEREST_OPTIONS) as Interest[];
