import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

/** Deletes a report whose response has not arrived, and which duplicates `event-1`. */
async function deleteDuplicateReport(duplicateAuthorId: string) {
  const app = await TestCommunity.launchSignedIn();
  app.server.addEvent({ author_id: duplicateAuthorId });
  app.server.duplicateEventId = 'event-1';
  const releaseResponses = app.server.holdResponses('POST /events');
  app.services.events.reportEvent({ type: 'police_check' });
  await advanceTime();
  app.services.events.deleteEvent(app.getEvents()[1].id);
  releaseResponses();
  await advanceTime();
  return app;
}

test.each(['alice', 'owl'])(
  'deleting a report does not delete the event by %s that it merged into',
  async (authorId) => {
    const app = await deleteDuplicateReport(authorId);

    expect(app.server.getRequests('DELETE /events/:id')).toEqual([]);
    expect(app.getEvents()).toMatchObject([{ id: 'event-1' }]);
  },
);
