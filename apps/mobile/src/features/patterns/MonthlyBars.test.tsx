import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { setWindowDimensions } from '@/testing/setWindowDimensions';
import { MonthlyBars } from './MonthlyBars';

const month = { startDate: '2026-03-01', endDate: '2026-03-31', flareCount: 1, dayCount: 31 };

test.each([
  { columnWidth: 24, fontScale: 1, expected: 12 },
  { columnWidth: 24, fontScale: 2, expected: 18 },
  { columnWidth: 20, fontScale: 2, expected: 15 },
])(
  'at columnWidth $columnWidth and fontScale $fontScale, labels have size $expected',
  ({ columnWidth, fontScale, expected }) => {
    setWindowDimensions({ fontScale });
    render(<MonthlyBars months={[month]} barHeight={40} showsCounts />);
    const graph = screen.getByRole('img');

    fireEvent(graph, 'layout', { nativeEvent: { layout: { width: columnWidth } } });

    const fontSizes = graph.findAllByType(SvgText).map((label: any) => label.props.fontSize);
    expect(fontSizes).toEqual([expected, expected]);
  },
);
