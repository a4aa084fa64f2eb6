export { SaveTrackSheet as default } from '@/components/tracks/SaveTrackSheet';
