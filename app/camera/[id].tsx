export { CameraSheet as default } from '../../src/components/drive/CameraSheet';
