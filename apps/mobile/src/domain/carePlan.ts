import { MS_PER_DAY } from './dates';
import type { Schemas } from './records';

export type CarePlanItem = Schemas['CarePlanItemContent'];

/** A tick lasts 24 elapsed hours, whatever the time zone or its clock changes. */
export function isTickCurrent(tickedAt: string | undefined, nowMs: number): boolean {
  // The absolute value expires a tick that was made while the clock was far ahead.
  return tickedAt !== undefined && Math.abs(nowMs - Date.parse(tickedAt)) < MS_PER_DAY;
}

/** Splits advice into its first sentence, which is the action to take, and the remainder. */
export function splitAdvice(advice: string): { action: string; explanation: string } {
  const endIndex = `${advice} `.indexOf('. ') + 1 || advice.length;
  return { action: advice.slice(0, endIndex), explanation: advice.slice(endIndex).trim() };
}
