export { WordDetailScreen as default } from '@/modules/vocabulary/ui/WordDetailScreen';
