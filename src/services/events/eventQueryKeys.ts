/** Each key holds the user's id, so one account never sees the cached responses of another. */
export const eventQueryKeys = {
  getDetailKey: (eventId: string, userId: string | undefined) => ['event', eventId, userId],
  getOwnEventsKey: (userId: string | undefined) => ['own-events', userId],
};
