import { hex as calculateContrast } from 'wcag-contrast';
import { palettes } from './tokens';

const textColorsByBackground = {
  background: ['foreground', 'secondary', 'primary', 'accent', 'danger'],
  surface: ['foreground', 'secondary', 'primary', 'accent', 'danger', 'info'],
  'surface-nested': ['foreground', 'secondary', 'primary'],
  'primary-tint': ['foreground', 'secondary', 'primary'],
  'danger-tint': ['danger'],
  'warning-tint': ['warning'],
  'info-tint': ['info'],
  primary: ['on-primary'],
  alert: ['white'],
  toast: ['white'],
  'brand-bright': ['white'],
};

const colorPairs = Object.entries(textColorsByBackground).flatMap(([background, textColors]) =>
  textColors.map((text) => [text, background]),
);

describe.each(Object.entries<Record<string, string>>(palettes))('%s theme', (_name, palette) => {
  test.each(colorPairs)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
