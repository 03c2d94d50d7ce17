export { CrashScreen as ErrorBoundary } from '@/modules/home/ui/CrashScreen';
export { RootNavigator as default } from '@/modules/home/ui/RootNavigator';
