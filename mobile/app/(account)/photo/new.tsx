export { PhotoMarkerScreen as default } from '@/components/photos/PhotoMarkerScreen';
