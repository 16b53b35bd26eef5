import type { ReactElement } from 'react';
import { SAMPLE_STAFF, SAMPLE_WORKERS, UNREGISTERED_LOGIN } from '../../src/sample/accounts';
import { Copyable } from './Copyable';

type Person = Record<'name' | 'login' | 'about', string>;

const ON_THE_PHONE = [
  { ...SAMPLE_WORKERS.main, about: 'Start here: a job in every state' },
  { ...SAMPLE_WORKERS.japanese, about: 'The same, in Japanese · 日本語' },
  { ...SAMPLE_WORKERS.student, about: 'A student, capped at 28 hours' },
  { ...SAMPLE_WORKERS.phoneOnly, about: 'New, and signs in by text' },
  { name: 'A visitor', login: UNREGISTERED_LOGIN, about: 'Not registered' },
];

const IN_THE_CONSOLE = [
  { ...SAMPLE_STAFF.administrator, about: 'Administrator' },
  { ...SAMPLE_STAFF.coordinator, about: 'Coordinator' },
];

function Group({ title, people }: { title: string; people: Person[] }): ReactElement {
  return (
    <section className="text-caption">
      <h2 className="mb-1 text-body font-bold">{title}</h2>
      <ul className="flex flex-col gap-1.5">
        {people.map(({ name, login, about }) => (
          <li key={login}>
            <div className="flex items-center justify-between gap-2">
              {name}
              <Copyable text={login} />
            </div>
            <p className="text-muted">{about}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}

export function Accounts({ withConsole }: { withConsole: boolean }): ReactElement {
  return (
    <>
      <Group title="Sign in on the phone" people={ON_THE_PHONE} />
      {withConsole && <Group title="Sign in to the console" people={IN_THE_CONSOLE} />}
    </>
  );
}
