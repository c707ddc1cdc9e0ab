import type { ApiSchemas } from '../../types/api';
import type { EventDetail } from '../../types/events';
import { readResponse, type ApiClient } from '../api/apiClient';
import { getWriteAgeMs, type QueuedWrite } from './queuedWrite';

/** `null` for a deletion or a flag, which have no response body. */
export type WriteResult = ApiSchemas['ReportResult'] | EventDetail | null;

export async function sendWrite(
  api: ApiClient,
  write: QueuedWrite,
  nowMs: number,
): Promise<WriteResult> {
  const { action } = write;
  const params = { path: { event_id: write.eventId } };
  const request = { request_id: write.id, age_s: Math.floor(getWriteAgeMs(write, nowMs) / 1000) };

  switch (action.kind) {
    case 'report': {
      const body = {
        ...request,
        ...action.position,
        type: action.type,
        reporter_position: action.reporterPosition,
        direction: action.direction,
        heading_deg: action.courseDeg,
        comment: action.comment,
      };
      return readResponse(api.POST('/events', { body }));
    }
    case 'vote': {
      const body = { ...request, value: action.value, voter_position: action.voterPosition };
      return readResponse(api.POST('/events/{event_id}/vote', { params, body }));
    }
    case 'reaction': {
      const body = { request_id: write.id, emoji: action.emoji };
      return readResponse(api.PUT('/events/{event_id}/reaction', { params, body }));
    }
    case 'delete':
      await readResponse(api.DELETE('/events/{event_id}', { params }));
      return null;
    case 'flag':
      await readResponse(api.POST('/events/{event_id}/flag', { params }));
      return null;
  }
}
