export { DriveScreen as default } from '../../src/components/drive/DriveScreen';
