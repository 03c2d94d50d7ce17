export { WelcomeScreen as default } from '@/modules/auth/ui/WelcomeScreen';
