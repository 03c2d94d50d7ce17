export { PlacementStep as default } from '@/modules/onboarding/ui/steps/PlacementStep';
