// The current time on the server's word: the device clock plus the last measured offset.
import { startTransition, useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { DAY_MS, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { createPersistedStore } from './persistedStore.js';

const TICK_INTERVAL_MS = 30_000;
// The Date header has one-second resolution and arrives late, so smaller changes are noise.
const MIN_OFFSET_CHANGE_MS = 5000;
const MAX_OFFSET_MS = 100 * 365 * DAY_MS;

const useClockOffset = createPersistedStore(
  'clock',
  z.object({ offsetMs: z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS).catch(0) }),
);
const useTick = create(() => ({ nowMs: Date.now() }));

export const getNowMs = () => Date.now() + useClockOffset.getState().offsetMs;
export const getToday = () => toNepalDate(getNowMs());

/**
 * Epoch milliseconds, updated every TICK_INTERVAL_MS. A tick renders every card, so it is applied
 * as a transition, which a store's own hook cannot do.
 */
export function useNowMs() {
  const [nowMs, setNowMs] = useState(useTick.getState().nowMs);
  useEffect(() => {
    const applyTick = (tick) => startTransition(() => setNowMs(tick.nowMs));
    applyTick(useTick.getState());
    return useTick.subscribe(applyTick);
  }, []);
  return nowMs;
}

/** Today's YYYY-MM-DD date in Nepal. */
export const useToday = () => useTick((tick) => toNepalDate(tick.nowMs));

export const updateTick = () => useTick.setState({ nowMs: getNowMs() });

export function recordServerTime(serverTimeMs) {
  if (Math.abs(serverTimeMs - getNowMs()) >= MIN_OFFSET_CHANGE_MS) {
    useClockOffset.setState({ offsetMs: serverTimeMs - Date.now() });
    updateTick();
  }
}

export const clockSubject = {
  stores: [useClockOffset],
  start() {
    updateTick();
    setInterval(updateTick, TICK_INTERVAL_MS);
  },
};
