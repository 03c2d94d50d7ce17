export { SubscriptionScreen as default } from '@/modules/settings/ui/SubscriptionScreen';
