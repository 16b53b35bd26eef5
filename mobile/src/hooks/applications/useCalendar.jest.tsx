import { expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useCalendar } from './useCalendar';

jest.mock('./useApplications', () => ({ useApplicationsCovering: () => ({ data: [] }) }));

it('returns to today when the app is left open overnight', () => {
  const { result, rerender } = renderHook(useCalendar, { initialProps: '2027-01-08' });
  act(() => result.current.showDay('2027-01-07'));
  expect(result.current.day).toBe('2027-01-07');

  rerender('2027-01-09');
  expect(result.current.day).toBe('2027-01-09');
});
