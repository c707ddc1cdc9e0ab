import { useEffect } from 'react';

import type { MapViewpoint, MapViewProps } from '../../src/platform/mapView';

/** Records the markers and the camera moves that its `MapView` receives. */
export class FakeMap {
  /** The props of the latest render; their callbacks simulate gestures. */
  props: MapViewProps | null = null;
  viewpoints: MapViewpoint[] = [];
  loadResult: 'loaded' | 'failed' = 'loaded';

  MapView = createRecordingMapView(this);

  recordProps(props: MapViewProps) {
    if (props.viewpoint && props.viewpoint !== this.props?.viewpoint) {
      this.viewpoints.push(props.viewpoint);
    }
    this.props = props;
  }

  emitLoadResult() {
    (this.loadResult === 'loaded' ? this.props?.onLoad : this.props?.onError)?.();
  }
}

function createRecordingMapView(map: FakeMap) {
  return function RecordingMapView(props: MapViewProps) {
    useEffect(() => map.recordProps(props));
    useEffect(() => map.emitLoadResult(), []);
    return null;
  };
}
