export { PracticePickerScreen as default } from '@/modules/practice/ui/picker/PracticePickerScreen';
