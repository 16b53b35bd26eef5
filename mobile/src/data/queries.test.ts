import { QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished } from 'vitest';
import { catchUp, createQueries, patchQueries, poll } from './queries';

/** A mounted screen, whose requests the test answers one by one. */
function mounted() {
  const queries = createQueries();
  const requests = [];
  const screen = new QueryObserver(queries, {
    queryKey: ['list'],
    queryFn: () => new Promise((answer, fail) => requests.push({ answer, fail })),
  });
  onTestFinished(screen.subscribe(() => undefined));
  return { queries, requests, result: () => screen.getCurrentResult() };
}

it('applies a change that comes before the very first reply', async () => {
  const { queries, requests, result } = mounted();
  patchQueries(queries, ['list'], (list) => [...list, 'live']);
  requests[0].answer(['loaded']);
  await expect.poll(() => result().data).toEqual(['loaded', 'live']);
});

it('catches up on a first load that had already left', async () => {
  const { queries, requests, result } = mounted();
  const catchingUp = catchUp(queries);
  requests[0].answer('old');
  await expect.poll(() => requests).toHaveLength(2);
  requests[1].answer('new');
  await catchingUp;
  expect(result().data).toBe('new');
});

it('takes a reply that is slower than the polls', async () => {
  const { queries, requests, result } = mounted();
  requests[0].answer('first');
  await expect.poll(() => result().data).toBe('first');
  const polls = [poll(queries), poll(queries)];
  requests[1].answer('slow');
  await Promise.all(polls);
  expect([result().data, requests.length]).toEqual(['slow', 2]);
});

it('does not poll a Retry button off the screen', async () => {
  const { queries, requests, result } = mounted();
  requests[0].fail(new Error('timeout'));
  await expect.poll(() => result().isError).toBe(true);
  void poll(queries);
  expect(result().isError).toBe(true);
});
