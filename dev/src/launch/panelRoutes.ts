import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { answerFailure } from '@hitohi/server/http/failures';
import { serving } from '@hitohi/server/http/serve';
import type { FastifyInstance } from 'fastify';
import { type Message, PANEL_PATH, panelApi, type PanelState } from '../controls';
import type { Carriers } from '../standIns/carriers';
import type { FrontDoor } from '../standIns/frontDoor';

const MESSAGES_SHOWN = 100;

interface PanelParts {
  carriers: Carriers;
  door: FrontDoor;
  progress: Pick<PanelState, 'fake' | 'phoneAppBuilt'>;
}

export function servePanel(site: FastifyInstance, { carriers, door, progress }: PanelParts): void {
  const messages: Message[] = [];
  const keep = (message: Omit<Message, 'id' | 'at'>): void =>
    void messages.unshift({ ...message, id: messages.length, at: new Date().toISOString() });
  carriers.mailbox.onArrival((mail) => keep({ ...mail, channel: 'mail', title: mail.subject }));
  carriers.gateway.onArrival((text) => keep({ ...text, channel: 'sms', title: null }));
  carriers.relay.onArrival((push) => keep({ ...push, channel: 'push', to: push.token }));

  // In full, because the console takes calls only from this origin and not from `localhost`.
  site.get('/', (_request, reply) => reply.redirect(door.url + PANEL_PATH));
  site.get(CONSOLE_PATH, ({ url }, reply) =>
    reply.redirect(door.url + url.replace(CONSOLE_PATH, `${CONSOLE_PATH}/`)),
  );

  site.setErrorHandler(answerFailure);
  const serve = serving(site, () => null);
  serve(panelApi.getState, () => ({
    ...progress,
    signal: door.signal(),
    messages: messages.slice(0, MESSAGES_SHOWN),
  }));
  serve(panelApi.setSignal, ({ input }) => {
    door.setSignal(input.signal);
    return {};
  });
}
