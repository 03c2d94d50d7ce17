export { InterestsScreen as default } from '@/modules/settings/ui/profileScreens';
