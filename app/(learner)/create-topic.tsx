export { CreateTopicScreen as default } from '@/modules/topics/ui/CreateTopicScreen';
