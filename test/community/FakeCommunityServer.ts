import type { ApiSchemas, RoadEvent } from '../../src/types/api';
import type { EventFeedback } from '../../src/types/events';
import type { FakeNetwork } from '../fakes/FakeNetwork';
import { createErrorResponse, createRoadEvent, VALID_CODE } from './fixtures';

type Interceptor = (respond: () => Response) => Response | Promise<Response>;

interface ReceivedRequest {
  /** A method and a path in which an event's id is `:id`, such as `POST /events/:id/vote`. */
  route: string;
  eventId: string;
  query: Record<string, string>;
  userId: string | null;
  body: Record<string, unknown>;
}

const NO_FEEDBACK: EventFeedback = { vote: null, reaction: null };

/**
 * Answers the account and event routes from memory. A user's id is the name in their address. The
 * real rules are tested on the server and end to end; this one only keeps counts and request ids.
 */
export class FakeCommunityServer {
  events = new Map<string, RoadEvent>();
  settings = new Map<string, ApiSchemas['Settings']>();
  requests: ReceivedRequest[] = [];
  /** Maps each valid token to its user's id. */
  tokens = new Map<string, string>();
  /** Each replaces, delays or drops the responses of one route. */
  interceptors = new Map<string, Interceptor>();
  /** When set, a report confirms this event instead of creating one. */
  duplicateEventId: string | null = null;
  private nicknames = new Map<string, string>();
  private feedback = new Map<string, EventFeedback>();
  private appliedRequestIds = new Set<unknown>();

  constructor(network: FakeNetwork) {
    const sendRequest = network.sendRequest.bind(network);
    network.sendRequest = (request) => {
      const { pathname } = new URL(request.url);
      if (/^\/(auth|me|settings|events)/.test(pathname)) {
        network.setHandler(`${request.method} ${pathname}`, () => this.handleRequest(request));
      }
      return sendRequest(request);
    };
  }

  addEvent(overrides: Partial<RoadEvent> = {}) {
    const event = createRoadEvent(overrides);
    this.events.set(event.id, event);
    return event;
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** The server applies the next request of `route`, but its response never arrives. */
  loseNextResponse(route: string) {
    this.interceptors.set(route, (respond) => {
      this.interceptors.delete(route);
      respond();
      throw new TypeError('Network request failed');
    });
  }

  /** The server applies requests of `route` at once and answers after the returned function runs. */
  holdResponses(route: string) {
    let releaseResponses!: () => void;
    const release = new Promise<void>((resolve) => (releaseResponses = resolve));
    this.interceptors.set(route, async (respond) => {
      const response = respond();
      await release;
      return response;
    });
    return releaseResponses;
  }

  private async handleRequest(request: Request) {
    const url = new URL(request.url);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const received = {
      route: `${request.method} ${url.pathname.replace(/^\/events\/[^/]+/, '/events/:id')}`,
      eventId: url.pathname.split('/')[2] ?? '',
      query: Object.fromEntries(url.searchParams),
      userId: this.tokens.get(token) ?? null,
      body: JSON.parse((await request.text()) || '{}'),
    };
    this.requests.push(received);
    const respond = () => this.respondToAnyone(received) ?? this.respondToUser(received, token);
    return this.interceptors.get(received.route)?.(respond) ?? respond();
  }

  private respondToAnyone({ route, eventId, userId, body }: ReceivedRequest) {
    switch (route) {
      case 'POST /auth/code':
        return new Response(null, { status: 204 });
      case 'POST /auth/verify':
        return body.code === VALID_CODE
          ? this.signIn(String(body.email).replace(/@.*/, ''))
          : createErrorResponse(400, 'invalid_code');
      case 'POST /auth/google':
        return this.signIn(String(body.id_token));
      case 'GET /events':
        return this.createListResponse([...this.events.values()]);
      case 'GET /events/:id':
        return this.createDetailResponse(eventId, userId);
    }
  }

  private respondToUser({ route, eventId, userId, body }: ReceivedRequest, token: string) {
    if (!userId) return createErrorResponse(401, 'unauthenticated');
    const isRepeated = this.appliedRequestIds.has(body.request_id);
    this.appliedRequestIds.add(body.request_id);
    switch (route) {
      case 'GET /me':
        return Response.json(this.getUser(userId));
      case 'PATCH /me':
        this.nicknames.set(userId, String(body.nickname));
        return Response.json(this.getUser(userId));
      case 'GET /me/events':
        return this.createListResponse(
          [...this.events.values()].filter((event) => event.author_id === userId),
        );
      case 'GET /settings':
        return Response.json({ settings: this.settings.get(userId) ?? null });
      case 'PUT /settings':
        this.settings.set(userId, body as ApiSchemas['Settings']);
        return Response.json(body);
      case 'POST /events':
        return this.applyReport(body as ApiSchemas['EventReport'], userId, isRepeated);
      case 'POST /events/:id/vote':
        if (!isRepeated) this.changeFeedback(eventId, userId, { vote: body.value });
        return this.createDetailResponse(eventId, userId);
      case 'PUT /events/:id/reaction':
        if (!isRepeated) this.changeFeedback(eventId, userId, { reaction: body.emoji });
        return this.createDetailResponse(eventId, userId);
      case 'DELETE /events/:id':
        this.events.delete(eventId);
        break;
      case 'POST /auth/sign-out':
      case 'DELETE /me':
        this.tokens.delete(token);
    }
    return new Response(null, { status: 204 });
  }

  private getUser(id: string) {
    return { id, nickname: this.nicknames.get(id) ?? `${id}_driver`, email: `${id}@example.com` };
  }

  private signIn(userId: string) {
    const token = crypto.randomUUID();
    this.tokens.set(token, userId);
    return Response.json({ token, user: this.getUser(userId) });
  }

  private applyReport(report: ApiSchemas['EventReport'], userId: string, isRepeated: boolean) {
    const { request_id: id, type, lat, lon, comment } = report;
    if (this.duplicateEventId) {
      if (!isRepeated) this.changeFeedback(this.duplicateEventId, userId, { vote: 'confirm' });
      return this.createDetailResponse(this.duplicateEventId, userId, { outcome: 'confirmed' });
    }
    if (!isRepeated) this.addEvent({ id, type, lat, lon, comment, author_id: userId });
    return this.createDetailResponse(id, userId, { outcome: 'created' });
  }

  private changeFeedback(eventId: string, userId: string, change: object) {
    const event = this.events.get(eventId);
    if (!event) return;
    const key = `${eventId}/${userId}`;
    this.feedback.set(key, { ...NO_FEEDBACK, ...this.feedback.get(key), ...change });
    const entries = [...this.feedback]
      .filter(([entryKey]) => entryKey.startsWith(`${eventId}/`))
      .map(([, feedback]) => feedback);
    this.events.set(eventId, {
      ...event,
      revision: event.revision + 1,
      confirms: entries.filter(({ vote }) => vote === 'confirm').length,
      refutes: entries.filter(({ vote }) => vote === 'refute').length,
      reactions: entries.flatMap(({ reaction }) => (reaction ? { emoji: reaction, count: 1 } : [])),
    });
  }

  private createListResponse(events: RoadEvent[]) {
    return Response.json({ events, server_time: new Date(Date.now()).toISOString() });
  }

  private createDetailResponse(eventId: string, userId: string | null, extraFields = {}) {
    const event = this.events.get(eventId);
    if (!event) return createErrorResponse(404, 'event_not_found');
    const { vote, reaction } = this.feedback.get(`${eventId}/${userId}`) ?? NO_FEEDBACK;
    const feedback = { own_vote: vote, own_reaction: reaction, is_flagged: false };
    return Response.json({ event, ...feedback, ...extraFields });
  }
}
