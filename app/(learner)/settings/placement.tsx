export { PlacementScreen as default } from '@/modules/settings/ui/profileScreens';
