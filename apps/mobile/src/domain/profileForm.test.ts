import { createProfileData, createRecord } from '@/testing/factories';
import { getProfileFormDefaults, profileFormSchema } from './profileForm';

const defaults = getProfileFormDefaults(undefined, 'kg');

test('a new profile has no goal', () => {
  expect(profileFormSchema.parse(defaults).uricGoal).toBeNull();
});

test('a goal is stored in mg/dL', () => {
  expect(
    profileFormSchema.parse({ ...defaults, uricUnit: 'umol', goalText: '360' }).uricGoal,
  ).toBeCloseTo(6.0525, 3);
});

test('an untouched goal keeps its stored precision', () => {
  const profile = createRecord(createProfileData({ uricGoal: 6, uricUnit: 'mmol' }));

  expect(profileFormSchema.parse(getProfileFormDefaults(profile, 'kg')).uricGoal).toBe(6);
});

test('a goal out of range is refused with the range', () => {
  expect(profileFormSchema.safeParse({ ...defaults, goalText: '11' }).error?.issues).toMatchObject([
    { message: 'Enter a value in the range 2–10 mg/dL.' },
  ]);
});

test.each([
  ['360', 'µmol/L'],
  ['0,36', 'mmol/L'],
])('the error for the goal %s under mg/dL names %s', (goalText, expectedUnit) => {
  const { error } = profileFormSchema.safeParse({ ...defaults, goalText });

  expect(error?.issues[0]?.message).toContain(`If you mean ${expectedUnit},`);
});
