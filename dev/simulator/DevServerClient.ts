import createClient from 'openapi-fetch';

import { readResponse, type ApiClient } from '../../src/services/api/apiClient';
import { getTileKey } from '../../src/services/cameras/tileGrid';
import { routeListSchema } from '../../src/services/navigation/navigationSchemas';
import type { Camera, EventType, RoadEvent, Route } from '../../src/types/api';
import type { Coordinates } from '../../src/types/geo';
import type { paths } from '../../src/types/openapi';

interface LoadedMap {
  digest: string;
  /** The first one is the center of the map. */
  main_road_positions: [Coordinates, ...Coordinates[]];
}

export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

export interface Report extends Coordinates {
  type: EventType;
  comment?: string;
}

/** The server's dev entry accepts this as Google's ID token for `email`. */
export function createFakeGoogleToken(email: string): string {
  return `fake-google:${email}`;
}

/** The tooling's own connection to the server, which the simulated offline state does not cut. */
export class DevServerClient {
  readonly api: ApiClient;

  constructor(readonly apiUrl: string) {
    this.api = createClient<paths>({ baseUrl: apiUrl });
  }

  async fetchLoadedMap(): Promise<LoadedMap> {
    return (await this.sendRequest('GET', '/dev/map')).json();
  }

  /** Newest first. */
  async fetchMails(): Promise<Mail[]> {
    return (await this.sendRequest('GET', '/dev/mails')).json();
  }

  async fetchCameras(position: Coordinates): Promise<Camera[]> {
    const query = { tile: getTileKey(position) };
    return (await readResponse(this.api.GET('/cameras', { params: { query } }))).cameras;
  }

  async fetchEvents({ lat, lon }: Coordinates): Promise<RoadEvent[]> {
    const query = { lat, lon };
    return (await readResponse(this.api.GET('/events', { params: { query } }))).events;
  }

  /** Resolves with `null` when the server finds no route. */
  async fetchRoute(
    origin: Coordinates & { courseDeg?: number },
    destination: Coordinates,
  ): Promise<Route | null> {
    const { data } = await this.api.POST('/routes', {
      body: {
        origin: { lat: origin.lat, lon: origin.lon },
        destination: { lat: destination.lat, lon: destination.lon },
        heading_deg: origin.courseDeg ?? null,
        language: 'en',
      },
    });
    return data ? routeListSchema.parse(data).routes[0] : null;
  }

  /** Signs in through the Google stand-in and returns the headers of that session. */
  async signIn(email: string): Promise<Record<string, string>> {
    const body = { id_token: createFakeGoogleToken(email) };
    const { token } = await readResponse(this.api.POST('/auth/google', { body }));
    return { Authorization: `Bearer ${token}` };
  }

  /** Reports an event for both directions, as the driver with the address `email`. */
  async reportEvent(email: string, { type, lat, lon, comment = '' }: Report): Promise<RoadEvent> {
    const call = this.api.POST('/events', {
      headers: await this.signIn(email),
      body: {
        request_id: crypto.randomUUID(),
        age_s: 0,
        type,
        lat,
        lon,
        reporter_position: { lat, lon },
        direction: 'both',
        heading_deg: null,
        comment,
      },
    });
    return (await readResponse(call)).event;
  }

  async removeAllEvents(): Promise<void> {
    await this.sendRequest('DELETE', '/dev/events');
  }

  private async sendRequest(method: string, path: string): Promise<Response> {
    const response = await fetch(this.apiUrl + path, { method });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered with status ${response.status}`);
    }
    return response;
  }
}
