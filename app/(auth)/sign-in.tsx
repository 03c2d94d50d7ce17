export { SignInScreen as default } from '@/modules/auth/ui/SignInScreen';
