export { InterestsStep as default } from '@/modules/onboarding/ui/steps/InterestsStep';
