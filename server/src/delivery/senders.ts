import type { Settings } from '../settings';
import { gorushSender } from './gorush';
import { kannelSender } from './kannel';
import type { Senders } from './messages';
import { smtpSender } from './smtp';

export function createSenders(settings: Settings): Senders {
  const { smtpUrl, mailFrom, smsGatewayUrl, pushRelayUrl, iosBundleId } = settings;
  return {
    mail: smtpSender(smtpUrl, mailFrom),
    sms: smsGatewayUrl === null ? null : kannelSender(smsGatewayUrl),
    push: pushRelayUrl === null ? null : gorushSender(pushRelayUrl, iosBundleId),
  };
}
