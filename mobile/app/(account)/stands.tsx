export { StandComparisonScreen as default } from '@/components/huntWind/StandComparisonScreen';
