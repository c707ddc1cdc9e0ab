import type { Place } from '../../types/api';
import type { Destination } from '../../types/navigation';
import { readResponse } from '../api/apiClient';
import type { ServiceContext } from '../serviceContext';
import type { DestinationService } from './createDestinationService';
import type { GuidanceService } from './createGuidanceService';
import { requestRoutes } from './routeRequests';

export const MAX_QUERY_LENGTH = 200;
/** Ranking needs no more than 100 m, so a search does not reveal the exact position. */
const SEARCH_POSITION_DECIMALS = 3;

export interface NavigationService {
  /** Rejects with `ApiError` or `ConnectionError`. */
  searchPlaces: (query: string, signal?: AbortSignal) => Promise<Place[]>;
  /** Shows the routes or the error in the preview. A later call supersedes an earlier one. */
  planRoute: (destination: Destination) => Promise<void>;
  selectRoute: (index: number) => void;
  cancelPreview: () => void;
  /** Follows the selected route of the preview. */
  startGuidance: () => void;
  endGuidance: () => void;
}

export function createNavigationService(
  context: ServiceContext,
  guidance: GuidanceService,
  destinations: DestinationService,
): NavigationService {
  const { api, stores } = context;
  let planning: AbortController | undefined;

  function cancelPreview(): void {
    planning?.abort();
    stores.navigation.setState({ preview: null });
  }

  return {
    async searchPlaces(query, signal) {
      const q = [...query.trim()].slice(0, MAX_QUERY_LENGTH).join('');
      if (!q) {
        return [];
      }
      const { position } = stores.drive.getState();
      const origin = position && {
        lat: Number(position.lat.toFixed(SEARCH_POSITION_DECIMALS)),
        lon: Number(position.lon.toFixed(SEARCH_POSITION_DECIMALS)),
      };
      const call = api.GET('/places', { params: { query: { q, ...origin } }, signal });
      return (await readResponse(call)).places;
    },
    async planRoute({ name, address, lat, lon }) {
      const destination = { name, address, lat, lon };
      planning?.abort();
      planning = new AbortController();
      const { signal } = planning;
      destinations.addRecent(destination);
      stores.navigation.setState({ preview: { destination, status: 'loading' } });
      const result = await requestRoutes(context, destination, signal);
      if (!signal.aborted) {
        stores.navigation.setState({
          preview:
            'error' in result
              ? { destination, status: 'failed', error: result.error }
              : { destination, status: 'ready', routes: result.routes, selectedIndex: 0 },
        });
      }
    },
    selectRoute(selectedIndex) {
      const { preview } = stores.navigation.getState();
      if (preview?.status === 'ready' && preview.routes[selectedIndex]) {
        stores.navigation.setState({ preview: { ...preview, selectedIndex } });
      }
    },
    cancelPreview,
    startGuidance() {
      const { preview } = stores.navigation.getState();
      const route = preview?.status === 'ready' && preview.routes[preview.selectedIndex];
      if (route) {
        guidance.startGuidance(preview.destination, route);
        cancelPreview();
      }
    },
    endGuidance: guidance.endGuidance,
  };
}
