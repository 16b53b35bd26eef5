import { describe, expect, it, vi } from 'vitest';
import { manualTimers } from '../__fixtures__/timers';
import { CLOSE_SIGNED_OUT, HEARTBEAT_MS } from '../contract/live';
import { CALL_TIMEOUT_MS } from './call';
import { createLiveConnection, POLL_MS, SILENCE_MS } from './live';

class ScriptedSocket extends EventTarget {
  sent: unknown[] = [];
  closed = false;

  send(text: string) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.closed = true;
  }
  emit(type: string, fields = {}) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
  hear(event: object) {
    this.emit('message', { data: JSON.stringify(event) });
  }
  greet() {
    this.emit('open');
    this.hear({ type: 'ready' });
  }
}

function started() {
  const timers = manualTimers();
  const sockets: ScriptedSocket[] = [];
  const latest = () => sockets[sockets.length - 1];
  const told = { onPoll: vi.fn(), onDrop: vi.fn(), onSignedOut: vi.fn() };
  const live = createLiveConnection({
    ...told,
    token: 'secret',
    after: timers.after,
    openSocket() {
      sockets.push(new ScriptedSocket());
      return latest();
    },
  });
  const heard: string[] = [];
  live.listen(({ type }) => heard.push(type));
  live.start();
  return { live, timers, sockets, latest, heard, ...told };
}

const AREA = { lat: 35.68, lng: 139.76, radius: 3 };

describe('talking', () => {
  it('says hello, and watches only once the server is ready', () => {
    const { live, latest } = started();
    live.watch(AREA);
    latest().emit('open');
    expect(latest().sent).toEqual([{ type: 'hello', token: 'secret' }]);
    latest().hear({ type: 'ready' });
    expect(latest().sent[1]).toEqual({ type: 'watch', ...AREA });
  });

  it('watches an area and a job together, and lets go of each by itself', () => {
    const { live, latest } = started();
    latest().greet();
    live.watch(AREA);
    live.watch({ jobId: 'job' })();
    expect(latest().sent.slice(2)).toEqual([
      { type: 'watch', ...AREA, jobId: 'job' },
      { type: 'watch', ...AREA },
    ]);
  });

  it('skips what it cannot read, such as a kind from a newer server', () => {
    const { latest, heard } = started();
    latest().greet();
    latest().hear({ type: 'weather' });
    latest().emit('message', { data: '{' });
    latest().emit('message', { data: new ArrayBuffer(1) });
    latest().hear({ type: 'resync' });
    expect(heard).toEqual(['ready', 'resync']);
  });
});

describe('losing the socket', () => {
  it('polls every five seconds until it is back, and then watches as before', () => {
    const { live, latest, timers, onPoll, onDrop } = started();
    latest().greet();
    live.watch(AREA);
    latest().emit('close', { code: 1006 });
    timers.pass(2 * POLL_MS);
    expect(onPoll).toHaveBeenCalledTimes(2);
    expect(onDrop).toHaveBeenCalledOnce();

    latest().greet();
    timers.pass(2 * POLL_MS);
    expect(onPoll).toHaveBeenCalledTimes(2);
    expect(latest().sent).toEqual([
      { type: 'hello', token: 'secret' },
      { type: 'watch', ...AREA },
    ]);
  });

  it('waits longer after each failure, and keeps the beat of the polls meanwhile', () => {
    const { latest, sockets, timers, onPoll } = started();
    for (let second = 0; second < 60; second++) {
      latest().emit('error');
      latest().emit('close', { code: 1006 });
      timers.pass(1000);
    }
    expect(sockets.length).toBeGreaterThanOrEqual(6);
    expect(sockets.length).toBeLessThanOrEqual(8);
    expect(onPoll).toHaveBeenCalledTimes(12);
  });

  it('keeps a socket that pings, and gives up one that has gone silent', () => {
    const { latest, sockets, timers, heard } = started();
    latest().greet();
    for (let beat = 0; beat < 4; beat++) {
      timers.pass(HEARTBEAT_MS);
      latest().hear({ type: 'ping' });
    }
    expect(sockets).toMatchObject([{ closed: false }]);

    timers.pass(SILENCE_MS + 1000);
    expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
    sockets[0].hear({ type: 'resync' });
    expect(heard).not.toContain('resync');
  });

  it('gives up a socket that never opens', () => {
    const { sockets, timers } = started();
    timers.pass(CALL_TIMEOUT_MS + 1000);
    expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
  });

  it('does not come back after the server has ended the sign-in', () => {
    const { latest, timers, onSignedOut } = started();
    latest().emit('close', { code: CLOSE_SIGNED_OUT });
    expect(onSignedOut).toHaveBeenCalledOnce();
    expect(timers.waits()).toEqual([]);
  });

  it('leaves nothing running once stopped', () => {
    const { live, latest, timers } = started();
    live.stop();
    latest().emit('close', { code: 1000 });
    expect(latest().closed).toBe(true);
    expect(timers.waits()).toEqual([]);
  });
});
