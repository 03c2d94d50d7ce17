export { ReminderStep as default } from '@/modules/onboarding/ui/steps/ReminderStep';
