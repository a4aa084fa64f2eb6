export { LayersSheet as default } from '@/components/layers/LayersSheet';
