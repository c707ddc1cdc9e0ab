export { RoutePreviewScreen as default } from '../src/components/route/RoutePreviewScreen';
