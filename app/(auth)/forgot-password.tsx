export { ForgotPasswordScreen as default } from '@/modules/auth/ui/ForgotPasswordScreen';
