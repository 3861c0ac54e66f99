import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { createRequiredContext } from './create-required-context';
import { useServices } from './services';

const MINUTE_MS = 60_000;

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('today');
const [CurrentTimeContext, useCurrentTime] = createRequiredContext<Date>('currentTime');

export { useCurrentTime, useToday };

/** Reads the clock at the start of each minute and on return from the background. */
export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { getCurrentTime } = useServices();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const readClock = (): void => setCurrentTime(new Date(getCurrentTime()));
    const timer = setTimeout(readClock, MINUTE_MS - (currentTime.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && readClock());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [currentTime, getCurrentTime]);

  return (
    <CurrentTimeContext value={currentTime}>
      <TodayContext value={getLocalDate(currentTime)}>{children}</TodayContext>
    </CurrentTimeContext>
  );
}
