export { SnapScreen as default } from '@/modules/snap/ui/SnapScreen';
