export { ChatTabScreen as default } from '@/modules/tutor/ui/chat/ChatTabScreen';
