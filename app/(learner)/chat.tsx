export { LessonChatScreen as default } from '@/modules/tutor/ui/chat/LessonChatScreen';
