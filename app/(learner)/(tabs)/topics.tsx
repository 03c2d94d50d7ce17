export { TopicsScreen as default } from '@/modules/topics/ui/TopicsScreen';
