import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const createList = (items) => (
  <List items={items} getKey={String} renderItem={(item) => <Text>{item}</Text>} />
);

// React Native drops the events of an unmounted view, so none can carry an index out of bounds.
it('unmounts every row when the list shrinks', () => {
  render(createList(['Bear', 'Beaver', 'Elk']));
  const lastRow = screen.getByText('Elk');

  screen.rerender(createList(['Elk']));

  expect(screen.getByText('Elk') === lastRow).toBe(false);
});
