export { TargetPickerScreen as default } from '@/components/navigation/TargetPickerScreen';
