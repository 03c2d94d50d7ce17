export { OnboardingNavigator as default } from '@/modules/onboarding/ui/OnboardingNavigator';

export const unstable_settings = { anchor: 'index' };
