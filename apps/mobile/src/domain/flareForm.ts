import { z } from 'zod';
import type { CalendarDate } from './dates';
import {
  areDatesOrdered,
  createPastDateSchema,
  END_BEFORE_START_MESSAGE,
  MAX_LIST_LENGTH,
  noteSchema,
  shortTextSchema,
} from './fieldSchemas';
import type { Joint } from './joints';
import type { Flare } from './records';
import { addTypedTriggers } from './triggers';

const DEFAULT_SEVERITY = 5;

export function createFlareFormSchema(today: CalendarDate) {
  return z
    .object({
      startDate: createPastDateSchema(today, 'start date'),
      endDate: z.string().nullable(),
      joints: z.array(z.custom<Joint>()).min(1, 'Choose at least one joint.'),
      severity: z.number(),
      triggers: z.array(z.string()),
      /** Saved with the flare even when it was typed but not yet added as a chip. */
      typedTrigger: shortTextSchema,
      notes: noteSchema,
      attachmentEdits: z.object({ draftIds: z.array(z.string()), removedIds: z.array(z.string()) }),
      isAddingAttachment: z
        .boolean()
        .refine(
          (isAdding): boolean => !isAdding,
          'A photo or memo is still being added. Try again in a moment.',
        ),
    })
    .refine(areDatesOrdered, {
      path: ['endDate'],
      error: END_BEFORE_START_MESSAGE,
    })
    .transform(({ typedTrigger, ...flare }) => ({
      ...flare,
      triggers: addTypedTriggers(flare.triggers, typedTrigger),
    }))
    .refine(({ triggers }) => triggers.length <= MAX_LIST_LENGTH, {
      path: ['triggers'],
      error: `Choose at most ${MAX_LIST_LENGTH} triggers.`,
    });
}

export type FlareFormValues = z.input<ReturnType<typeof createFlareFormSchema>>;
export type FlareFormOutput = z.output<ReturnType<typeof createFlareFormSchema>>;

export function getFlareFormDefaults(
  flare: Flare | undefined,
  today: CalendarDate,
): FlareFormValues {
  return {
    startDate: flare?.startDate ?? today,
    endDate: flare?.endDate ?? null,
    joints: flare?.joints ?? [],
    severity: flare?.severity ?? DEFAULT_SEVERITY,
    triggers: flare?.triggers ?? [],
    typedTrigger: '',
    notes: flare?.notes ?? '',
    attachmentEdits: { draftIds: [], removedIds: [] },
    isAddingAttachment: false,
  };
}
