export { DailyPhotoScreen as default } from '@/modules/daily-photo/ui/DailyPhotoScreen';
