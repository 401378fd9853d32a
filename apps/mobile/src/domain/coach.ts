import type { Schemas } from './records';

export type CoachEntry = Schemas['CoachEntryContent'];
export type CoachExchange = Schemas['CoachExchangeResponse'];

export const FREE_QUESTION_COUNT = 3;

/** The error code of the 402 for a question past the free ones. */
export const COACH_LIMIT_CODE = 'coach_limit_reached';

const STARTER_ENTRY_IDS = ['flare-first-steps', 'foods-to-limit', 'preventing-flares'];
const FOLLOW_UP_COUNT = 3;

/** A question and its outcome. Only this phone has the turns without an `exchange`. */
export interface CoachTurn {
  /** The `requestId` of a question asked on this phone, or else the id of its exchange. */
  id: string;
  question: string;
  askedAt: string;
  exchange: CoachExchange | null;
  /** The reason that the last attempt got no answer. */
  errorCode: string | null;
  /** Comes with an exchange, and also with a 402. */
  urgentAdvice: string | null;
}

export function convertToTurn(exchange: CoachExchange): CoachTurn {
  const { id, question, askedAt, urgentAdvice } = exchange;
  return { id, question, askedAt, exchange, errorCode: null, urgentAdvice };
}

/** The Paywall would cover urgent advice, so a turn that has some never opens it. */
export function shouldOpenPaywall(turn: CoachTurn): boolean {
  return turn.errorCode === COACH_LIMIT_CODE && turn.urgentAdvice === null;
}

/** Returns whether the server has checked the question for signs of an emergency. */
export function hasServerReply(turn: CoachTurn): boolean {
  return turn.exchange !== null || turn.errorCode === COACH_LIMIT_CODE;
}

/**
 * Returns the unasked questions closest to the last one, which may be what the user meant, then
 * others from the lesson of its answer. With neither, returns starter questions.
 */
export function listSuggestedQuestions(
  entries: readonly CoachEntry[],
  turns: readonly CoachTurn[],
): string[] {
  const lastTurn = turns.at(-1);
  if (lastTurn && (!lastTurn.exchange || lastTurn.urgentAdvice)) return [];

  const answeredIds = new Set(turns.map((turn) => turn.exchange?.entryId));
  const unaskedEntries = entries.filter((entry) => !answeredIds.has(entry.id));
  const findQuestions = (ids: readonly string[]) =>
    ids.flatMap((id) => unaskedEntries.find((entry) => entry.id === id)?.question ?? []);

  const lessonQuestions = unaskedEntries
    .filter((entry) => entry.lessonId === lastTurn?.exchange?.lessonId)
    .map((entry) => entry.question)
    // The shortest questions of a lesson are its most general ones.
    .sort((left, right) => left.length - right.length);
  const followUpQuestions = new Set([
    ...findQuestions(lastTurn?.exchange?.alternativeEntryIds ?? []),
    ...lessonQuestions,
  ]);
  return followUpQuestions.size > 0
    ? [...followUpQuestions].slice(0, FOLLOW_UP_COUNT)
    : findQuestions(STARTER_ENTRY_IDS);
}
