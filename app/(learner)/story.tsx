export { StoryScreen as default } from '@/modules/topics/ui/StoryScreen';
