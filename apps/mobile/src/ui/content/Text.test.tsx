import { render } from '@testing-library/react-native';
import { Text } from './Text';

test('joins a number to its unit', () => {
  expect(render(<Text>61.0 km away</Text>).toJSON().children).toEqual(['61.0\u00a0km away']);
});

test('leaves selectable text unchanged', () => {
  expect(render(<Text selectable>61.0 km away</Text>).toJSON().children).toEqual(['61.0 km away']);
});
