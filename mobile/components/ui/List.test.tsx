import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const createList = (items) => (
  <List items={items} getKey={String} renderItem={(item) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the late layout event of a row that is gone', () => {
  render(createList(['Bear', 'Beaver', 'Elk']));
  const handleLayout = findLayoutHandler(screen.getByText('Elk'));

  screen.rerender(createList(['Bear']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 300, height: 60 } } })).not.toThrow();
});

it('keeps the remaining rows mounted when one is removed', () => {
  render(createList(['Bear', 'Beaver', 'Elk']));
  const firstRow = screen.getByText('Bear');

  screen.rerender(createList(['Bear', 'Beaver']));

  expect(screen.getByText('Bear') === firstRow).toBe(true);
});
