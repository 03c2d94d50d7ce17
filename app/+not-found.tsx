export { NotFoundScreen as default } from '@/modules/home/ui/NotFoundScreen';
