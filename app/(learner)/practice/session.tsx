export { PracticeSessionScreen as default } from '@/modules/practice/ui/PracticeSessionScreen';
