import { AppState } from 'react-native';
import { create } from 'zustand';
import { dayOf, timeOf } from '../../../core/days.js';

const TICK_MS = 20_000;

export function readClock() {
  const now = new Date();
  return { today: dayOf(now), time: timeOf(now) };
}

export const useClock = create(readClock);
export const useToday = () => useClock((state) => state.today);

/** Keeps "today" true past midnight and after the app has slept. */
export function followClock() {
  const tick = () => useClock.setState(readClock());
  const timer = setInterval(tick, TICK_MS);
  const subscription = AppState.addEventListener('change', tick);
  tick();
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
