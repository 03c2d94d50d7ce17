export { LearnerNavigator as default } from '@/modules/home/ui/LearnerNavigator';

export const unstable_settings = { anchor: '(tabs)' };
