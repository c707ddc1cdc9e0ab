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

test('deleting a report after it merged does not delete the event that it merged into', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.duplicateEventId = 'event-1';
  app.services.events.reportEvent({ type: 'police_check' });
  const reportId = app.getEvents()[1].id;
  await advanceTime();

  app.services.events.deleteEvent(reportId);
  await advanceTime();

  expect(app.server.getRequests('DELETE /events/:id')).toEqual([]);
});

test('an unsent report that is deleted after a restart is never sent', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.services.events.reportEvent({ type: 'hazard' });
  await advanceTime();
  await app.launch();

  app.services.events.deleteEvent(app.getEvents().find(({ isPending }) => isPending)!.id);
  await app.setOnline(true);

  expect(app.server.getRequests('POST /events')).toEqual([]);
});

test('a sent report that is deleted after a restart is deleted on the server', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.loseNextResponse('POST /events');
  app.services.events.reportEvent({ type: 'hazard' });
  await advanceTime();
  await app.setOnline(false);
  await app.launch();

  app.services.events.deleteEvent(app.getEvents().find(({ isPending }) => isPending)!.id);
  await app.setOnline(true);

  expect([...app.server.events.keys()]).toEqual(['event-1']);
});
