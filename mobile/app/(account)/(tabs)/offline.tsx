export { OfflineScreen as default } from '@/components/offline/OfflineScreen';
