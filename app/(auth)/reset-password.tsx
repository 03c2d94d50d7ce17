export { ResetPasswordScreen as default } from '@/modules/auth/ui/ResetPasswordScreen';
