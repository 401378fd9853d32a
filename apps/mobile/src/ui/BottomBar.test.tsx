import { screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';
import { setWindowDimensions } from '@/testing/setWindowDimensions';

test.each([
  { width: 390, fontScale: 1, expected: 12 },
  { width: 390, fontScale: 1.25, expected: 15 },
  { width: 390, fontScale: 2, expected: 18 },
  { width: 325, fontScale: 2, expected: 15 },
])(
  'at width $width and fontScale $fontScale, a tab label has size $expected',
  async ({ width, fontScale, expected }) => {
    setWindowDimensions({ width, fontScale });

    await renderApp('/');

    expect(screen.getByText('Readings')).toHaveStyle({ fontSize: expected });
  },
);
