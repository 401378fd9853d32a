import { z } from 'zod';
import { optionalShortTextSchema } from './fieldSchemas';
import { parseMeasurement, suggestUricUnit, valueRanges } from './measurementInput';
import type { Profile } from './records';
import { formatValue, units, unitsByReadingType, type UricUnit, type WeightUnit } from './units';

const DEFAULT_MESSAGE_TIME = '09:00';

interface GoalInput {
  uricUnit: UricUnit;
  goalText: string;
  /** The full-precision goal from which `goalText` was last formatted. */
  exactGoalMgdl: number | null;
}

/** Returns the goal in mg/dL, or null for an empty field. Untouched text keeps full precision. */
export function parseGoal({ uricUnit, goalText, exactGoalMgdl }: GoalInput): {
  value?: number | null;
  error?: string;
} {
  if (goalText.trim() === '') return { value: null };
  if (exactGoalMgdl !== null && goalText === formatValue(exactGoalMgdl, uricUnit))
    return { value: exactGoalMgdl };
  const result = parseMeasurement(goalText, uricUnit, valueRanges.uricGoal);
  const suggestedUnit = suggestUricUnit(goalText, uricUnit);
  if (result.error === undefined || suggestedUnit === undefined) return result;
  return {
    error: `${result.error} If you mean ${units[suggestedUnit].label}, choose that unit above.`,
  };
}

export const profileFormSchema = z
  .object({
    displayName: optionalShortTextSchema,
    uricUnit: z.enum(unitsByReadingType.uric),
    weightUnit: z.enum(unitsByReadingType.weight),
    goalText: z.string(),
    exactGoalMgdl: z.number().nullable(),
    messageEnabled: z.boolean(),
    messageTime: z.string(),
  })
  .transform(({ goalText, exactGoalMgdl, ...fields }, context) => {
    const { value = null, error } = parseGoal({
      uricUnit: fields.uricUnit,
      goalText,
      exactGoalMgdl,
    });
    if (error) context.addIssue({ code: 'custom', path: ['goalText'], message: error });
    return { ...fields, uricGoal: value };
  });

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function getProfileFormDefaults(
  profile: Profile | undefined,
  defaultWeightUnit: WeightUnit,
): ProfileFormValues {
  const uricUnit = profile?.uricUnit ?? 'mgdl';
  const exactGoalMgdl = profile?.uricGoal ?? null;
  return {
    displayName: profile?.displayName ?? '',
    uricUnit,
    weightUnit: profile?.weightUnit ?? defaultWeightUnit,
    goalText: exactGoalMgdl === null ? '' : formatValue(exactGoalMgdl, uricUnit),
    exactGoalMgdl,
    messageEnabled: profile?.messageEnabled ?? true,
    messageTime: profile?.messageTime ?? DEFAULT_MESSAGE_TIME,
  };
}
