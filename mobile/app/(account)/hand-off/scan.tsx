export { ScanScreen as default } from '@/components/handOff/ScanScreen';
