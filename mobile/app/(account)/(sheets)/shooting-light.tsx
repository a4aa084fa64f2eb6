export { ShootingLightSheet as default } from '@/components/weather/ShootingLightSheet';
