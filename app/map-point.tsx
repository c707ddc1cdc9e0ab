export { MapPointSheet as default } from '../src/components/drive/MapPointSheet';
