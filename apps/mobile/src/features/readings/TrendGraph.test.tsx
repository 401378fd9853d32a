import { fireEvent, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { createReadingData } from '@/testing/factories';
import { renderApp } from '@/testing/renderApp';
import { setWindowDimensions } from '@/testing/setWindowDimensions';

test.each([
  { width: 320, fontScale: 1, expected: 1 },
  { width: 320, fontScale: 1.25, expected: 1.25 },
  { width: 320, fontScale: 2, expected: 1.5 },
  { width: 247, fontScale: 2, expected: 1.3 },
])(
  'at width $width and fontScale $fontScale, the graph is magnified by $expected',
  async ({ width, fontScale, expected }) => {
    setWindowDimensions({ fontScale });
    await renderApp('/readings', { records: { reading: [createReadingData()] } });
    const graph = await screen.findByRole('img');

    fireEvent(graph, 'layout', { nativeEvent: { layout: { width } } });

    const [, , viewBoxWidth] = graph.findByType(Svg).props.viewBox.split(' ');
    expect(width / viewBoxWidth).toBeCloseTo(expected);
  },
);
