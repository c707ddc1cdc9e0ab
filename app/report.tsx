export { ReportSheet as default } from '../src/components/events/ReportSheet';
