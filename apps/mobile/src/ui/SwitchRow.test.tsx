import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

test('a press on the title toggles the value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Daily message" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Daily message'));

  expect(onChange.mock.calls).toEqual([[true]]);
});
