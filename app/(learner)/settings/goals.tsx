export { GoalsScreen as default } from '@/modules/settings/ui/profileScreens';
