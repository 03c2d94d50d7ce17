export { TopicScreen as default } from '@/modules/topics/ui/TopicScreen';
