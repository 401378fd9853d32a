import type { DateRange } from '../dateRanges';
import type { GraphOverlays } from '../graphOverlays';
import type { Appointment, Flare, Medication, Profile, Reading, TophiStatus } from '../records';
import type { TrendGraphInput } from '../trendGraph';

/** An account's whole history. Each list is newest first. */
export interface SummaryRecords {
  profile: Pick<Profile, 'displayName' | 'uricUnit' | 'weightUnit' | 'uricGoal'>;
  flares: readonly Flare[];
  uricReadings: readonly Reading[];
  weightReadings: readonly Reading[];
  medications: readonly Medication[];
  tophiStatuses: readonly TophiStatus[];
}

interface SummaryOptions {
  period: DateRange;
  appointment: Appointment | undefined;
  includesNotes: boolean;
  nowMs: number;
}

export type SummaryInput = SummaryRecords & SummaryOptions;

export interface SummaryFigure {
  label: string;
  value: string;
  detail: string;
}

export interface SummaryTable {
  title: string;
  columns: string[];
  rows: { cells: string[]; note: string | null }[];
}

export interface SummaryGraph extends Omit<TrendGraphInput, 'area'> {
  overlays: GraphOverlays;
}

/** What the preview and the PDF both show. Its text is final and unescaped. */
export interface Summary {
  title: string;
  periodText: string;
  appointmentText: string | null;
  disclaimer: string;
  fileName: string;
  highlights: SummaryFigure[];
  graph: SummaryGraph;
  remission: SummaryFigure[];
  medicines: { text: string; detail: string }[];
  questions: string[];
  appointmentNotes: string | null;
  /** Only the tables that have rows. */
  tables: SummaryTable[];
}
