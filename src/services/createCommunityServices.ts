import type { QueryClient } from '@tanstack/react-query';

import { createAccountService, type AccountActions } from './account/accountService';
import { createSession } from './account/session';
import { createSettingsSync } from './account/settingsSync';
import { createAreaSync, type AreaRefresher } from './events/areaSync';
import { createEventActions, type EventActions } from './events/eventActions';
import { createEventCache } from './events/eventCache';
import { createEventPublisher } from './events/eventPublisher';
import { createEventQueries, type EventQueries } from './events/eventQueries';
import { createEventSnapshot } from './events/eventSnapshot';
import { createOwnEventsPruner } from './events/ownEventsPruner';
import { createWriteListener } from './events/writeListener';
import { createWriteQueue } from './queue/writeQueue';
import type { Service, ServiceContext } from './serviceContext';

export interface CommunityServices extends Service {
  account: AccountActions;
  events: EventActions & EventQueries & AreaRefresher;
}

/** Builds the services that fill the session and event stores. */
export function createCommunityServices(
  context: ServiceContext,
  queryClient: QueryClient,
  onCamerasUpdated: () => void,
): CommunityServices {
  const session = createSession(context);
  const cache = createEventCache();
  const queue = createWriteQueue(
    context,
    session,
    createWriteListener(context, cache, queryClient),
  );
  const account = createAccountService(context, session, queue);
  const actions = createEventActions(context, queue);
  const areaSync = createAreaSync(context, session, cache, onCamerasUpdated);
  // In start order: stored state is loaded before anything that uses the network can replace it.
  const services: Service[] = [
    account,
    createEventSnapshot(context, cache),
    queue,
    createEventPublisher(context, cache, queue),
    createOwnEventsPruner(context, cache, queryClient),
    areaSync,
    createSettingsSync(context, session),
  ];

  return {
    account,
    events: {
      ...actions,
      ...createEventQueries(context, cache),
      refreshEvents: areaSync.refreshEvents,
    },
    async start() {
      for (const service of services) {
        await service.start();
      }
    },
    stop() {
      services.forEach((service) => service.stop());
      actions.stop();
    },
  };
}
