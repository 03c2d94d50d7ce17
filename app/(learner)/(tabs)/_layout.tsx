export { TabNavigator as default } from '@/modules/home/ui/TabNavigator';
