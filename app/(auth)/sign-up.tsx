export { SignUpScreen as default } from '@/modules/auth/ui/SignUpScreen';
