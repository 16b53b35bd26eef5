import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import {
  GRANTED,
  NEVER_ASKED,
  NEVER_ASKED_ON_ANDROID_13,
  REFUSED,
} from './__fixtures__/permissions';
import { createPushGateway } from './push';
import { createReminders } from './reminders';

const system = jest.mocked(Notifications);

const HIRED = { noticeId: 'notice-1', type: 'hired', jobId: 'job-1' };
const carrying = (data: unknown) => ({
  request: { content: { title: 'Hired', body: 'Fair', data } },
});

function tap(data: unknown) {
  for (const [listener] of system.addNotificationResponseReceivedListener.mock.calls) {
    listener({ notification: carrying(data) });
  }
}

beforeEach(() => {
  system.getPermissionsAsync.mockResolvedValue(GRANTED);
  system.requestPermissionsAsync.mockResolvedValue(GRANTED);
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });
  system.getLastNotificationResponse.mockReturnValue(null);
});
afterEach(() => void jest.useRealTimers());

describe('push', () => {
  it.each([NEVER_ASKED, NEVER_ASKED_ON_ANDROID_13])(
    "opens a channel, asks, then gives the device's own token, from $status",
    async (permission) => {
      system.getPermissionsAsync.mockResolvedValue(permission);
      const push = createPushGateway();
      expect(await push.register()).toBe('device-token');
      expect(push.platform).toBe(Platform.OS);
      expect(system.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        system.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    },
  );

  it('empties the notification centre when asked', () => {
    createPushGateway().dismissAll();
    expect(system.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('gives no token, and does not ask again, once refused', async () => {
    system.getPermissionsAsync.mockResolvedValue(REFUSED);
    const push = createPushGateway();
    expect(await push.register()).toBeNull();
    expect(await push.getPermission()).toBe('denied');
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('gives no token when the system throws or never answers', async () => {
    jest.useFakeTimers();
    const push = createPushGateway();
    system.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Firebase is not initialized'));
    expect(await push.register()).toBeNull();

    system.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => undefined));
    const token = push.register();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await token).toBeNull();
  });

  it('passes on our pushes, those of a newer type included, until told to stop', () => {
    const remove = jest.fn();
    system.addNotificationReceivedListener.mockReturnValue({ remove });
    const listener = jest.fn();
    const stop = createPushGateway().onMessage(listener);
    const [[receive]] = system.addNotificationReceivedListener.mock.calls;

    receive(carrying({ unrelated: true }));
    receive(carrying({ ...HIRED, type: 'bonus_paid' }));
    expect(listener.mock.calls).toEqual([
      [{ title: 'Hired', body: 'Fair', data: { ...HIRED, type: 'other' } }],
    ]);
    stop();
    expect(remove).toHaveBeenCalled();
  });

  it('leaves the banner for a notice to the open app, but not that for a reminder', async () => {
    createPushGateway();
    const [[{ handleNotification }]] = system.setNotificationHandler.mock.calls;
    expect(await handleNotification(carrying(HIRED))).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: true,
    });
    expect(await handleNotification(carrying({ remindsOf: 'job-1' }))).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it('keeps the tap that started the app for the first listener alone', () => {
    system.getLastNotificationResponse.mockReturnValue({ notification: carrying(HIRED) });
    const push = createPushGateway();
    // Android may announce the same tap again while the app starts.
    tap(HIRED);
    const [first, second] = [jest.fn(), jest.fn()];
    push.onTap(first)();
    push.onTap(second);
    expect(first.mock.calls).toEqual([[HIRED]]);
    expect(second).not.toHaveBeenCalled();
    expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('reminders', () => {
  let scheduled = [];
  const scheduledJobs = () => scheduled.map(({ content }) => content.data.remindsOf);
  const inHours = (hours: number) => ({
    jobId: `job-${hours}`,
    at: new Date(Date.now() + hours * 3_600_000),
    title: 'Work tomorrow',
    body: 'Meet at 08:30',
  });

  beforeEach(() => {
    scheduled = [];
    system.cancelAllScheduledNotificationsAsync.mockImplementation(
      async () => void (scheduled = []),
    );
    system.scheduleNotificationAsync.mockImplementation(async (request) => scheduled.push(request));
  });

  it('schedules the soonest 64 that are still to come', async () => {
    const wanted = Array.from({ length: 80 }, (_, index) => inHours(75 - index));
    await createReminders().replace(wanted);
    expect(scheduledJobs()).toEqual(Array.from({ length: 64 }, (_, index) => `job-${index + 1}`));
    expect(scheduled[0].trigger).toMatchObject({ type: 'date', date: wanted[74].at });
  });

  it('ends with the newer set when it comes while an older one is being scheduled', async () => {
    const reminders = createReminders();
    let newer;
    system.setNotificationChannelAsync.mockImplementationOnce(async () => {
      newer = reminders.replace([inHours(9)]);
    });
    await reminders.replace([1, 2, 3, 4, 5].map(inHours));
    await newer;
    expect(scheduledJobs()).toEqual(['job-9']);
  });

  it('never prompts, and schedules once permission has been given elsewhere', async () => {
    system.getPermissionsAsync.mockResolvedValue(NEVER_ASKED);
    await createReminders().replace([inHours(1)]);
    expect(scheduledJobs()).toEqual([]);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

    system.getPermissionsAsync.mockResolvedValue(GRANTED);
    const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;
    changeState('active');
    await waitFor(() => expect(scheduledJobs()).toEqual(['job-1']));
  });

  it('tells a tap on a reminder from a tap on a push', async () => {
    const [onReminder, onPush] = [jest.fn(), jest.fn()];
    const reminders = createReminders();
    reminders.onTap(onReminder);
    createPushGateway().onTap(onPush);
    await reminders.replace([inHours(2)]);

    tap(scheduled[0].content.data);
    tap(HIRED);
    expect(onReminder.mock.calls).toEqual([['job-2']]);
    expect(onPush.mock.calls).toEqual([[HIRED]]);
  });
});
