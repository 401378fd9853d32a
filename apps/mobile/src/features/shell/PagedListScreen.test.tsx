import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createReadingData } from '@/testing/factories';
import { renderApp } from '@/testing/renderApp';

const ROW_COUNT = 450;
const ROW_HEIGHT = 100;

function scrollToRow(index: number) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 390, height: ROW_COUNT * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

test('scrolling reaches the last row of a list of several pages', async () => {
  const reading = Array.from({ length: ROW_COUNT }, (_, index) =>
    createReadingData({ note: `Note ${index + 1}` }),
  );
  await renderApp('/readings', { records: { reading } });

  for (const index of [190, 390, 445]) scrollToRow(index);

  expect(await screen.findByText(/Note 450$/)).toBeOnTheScreen();
});
