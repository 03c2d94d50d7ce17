export { AddWordScreen as default } from '@/modules/vocabulary/ui/AddWordScreen';
