export { LevelScreen as default } from '@/modules/settings/ui/profileScreens';
