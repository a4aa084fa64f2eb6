export { default } from '@sidehill/mobile/app.config.js';
