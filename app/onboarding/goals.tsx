export { GoalsStep as default } from '@/modules/onboarding/ui/steps/GoalsStep';
