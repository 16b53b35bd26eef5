import { japanTime } from '@hitohi/core/time/japan';
import { Bell, Mail, MessageSquare } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Message } from '../../src/controls';
import { Copyable } from './Copyable';

const ICONS = { mail: Mail, sms: MessageSquare, push: Bell };

function MessageCard({ channel, to, title, text, at }: Message): ReactElement {
  const Icon = ICONS[channel];
  const code = /\b\d{6}\b/.exec(text)?.[0];
  return (
    <li className="flex flex-col gap-1 rounded-card border bg-surface p-3 text-caption">
      <p className="flex items-center gap-1.5 text-muted">
        <Icon className="size-4 shrink-0" />
        <span className="grow truncate">{to}</span>
        <time dateTime={at}>{japanTime(at)}</time>
      </p>
      {code && (
        <p className="text-figure font-bold tracking-wider">
          <Copyable text={code} />
        </p>
      )}
      <details>
        <summary>{title ?? 'Text message'}</summary>
        <p className="mt-1 whitespace-pre-line text-muted">{text}</p>
      </details>
    </li>
  );
}

interface Props {
  messages: Message[];
  whenEmpty: string;
}

export function Messages({ messages, whenEmpty }: Props): ReactElement {
  if (messages.length === 0) return <p className="text-caption text-muted">{whenEmpty}</p>;
  return (
    <ul className="flex flex-col gap-2">
      {messages.map((message) => (
        <MessageCard key={message.id} {...message} />
      ))}
    </ul>
  );
}
