export { LanguageStep as default } from '@/modules/onboarding/ui/steps/LanguageStep';
