/** A dose field has no placeholder, because an example would read as a suggested dose. */
export const doseFieldProps = {
  hint: 'How much and how often, as on your label.',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const noteFieldProps = {
  label: 'Note',
  isOptional: true,
  multiline: true,
  placeholder: 'What it’s for, or who prescribed it',
};
