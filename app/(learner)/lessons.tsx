export { LessonHistoryScreen as default } from '@/modules/lesson/ui/LessonHistoryScreen';
