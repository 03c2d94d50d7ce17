import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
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

interface IconOption {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const GOAL_OPTIONS: Record<Goal, IconOption & { description: string }> = {
  travel: {
    label: 'Travel',
    description: 'Get around, order, ask',
    icon: 'airplane',
    tone: 'info',
  },
  work: {
    label: 'Work',
    description: 'Meetings and colleagues',
    icon: 'briefcase',
    tone: 'warning',
  },
  study: { label: 'Study', description: 'Classes and exams', icon: 'school', tone: 'premium' },
  moving_abroad: {
    label: 'Moving abroad',
    description: 'Housing and paperwork',
    icon: 'home',
    tone: 'danger',
  },
  daily_life: {
    label: 'Daily life',
    description: 'Family, friends, errands',
    icon: 'people',
    tone: 'primary',
  },
};

export const INTEREST_OPTIONS: Record<Interest, IconOption> = {
  food: { label: 'Food', icon: 'restaurant', tone: 'warning' },
  travel: { label: 'Travel', icon: 'map', tone: 'info' },
  nature: { label: 'Nature', icon: 'leaf', tone: 'primary' },
  animals: { label: 'Animals', icon: 'paw', tone: 'danger' },
  music: { label: 'Music', icon: 'musical-notes', tone: 'premium' },
  film: { label: 'Film', icon: 'film', tone: 'warning' },
  books: { label: 'Books', icon: 'book', tone: 'info' },
  art: { label: 'Art', icon: 'color-palette', tone: 'danger' },
  history: { label: 'History', icon: 'hourglass', tone: 'premium' },
  sports: { label: 'Sports', icon: 'football', tone: 'primary' },
  technology: { label: 'Tech', icon: 'hardware-chip', tone: 'info' },
  fashion: { label: 'Fashion', icon: 'shirt', tone: 'danger' },
};

function listOptionIds<Id extends string>(options: Record<Id, unknown>): [Id, ...Id[]] {
  return Object.keys(options) as [Id, ...Id[]];
}

export const LANGUAGES = listOptionIds(LANGUAGE_OPTIONS);
export const LEVELS = listOptionIds(LEVEL_OPTIONS);
export const GOALS = listOptionIds(GOAL_OPTIONS);
export const INTERESTS = listOptionIds(INTEREST_OPTIONS);
