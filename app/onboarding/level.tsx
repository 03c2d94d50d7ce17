export { LevelStep as default } from '@/modules/onboarding/ui/steps/LevelStep';
