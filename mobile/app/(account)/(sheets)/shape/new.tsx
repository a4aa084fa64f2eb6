export { SaveShapeSheet as default } from '@/components/measure/SaveShapeSheet';
