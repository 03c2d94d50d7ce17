export { VoiceScreen as default } from '@/modules/settings/ui/VoiceScreen';
