import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {RecyclingList} from './RecyclingList';

const renderItem = ({item}) => <Text>{item}</Text>;

test('ignores the layout event of a row that has been removed', async () => {
  await render(<RecyclingList data={['first', 'second']} renderItem={renderItem} />);
  const {onLayout} = screen.root.findAll(({type, props}) => type === 'View' && props.onLayout).at(-1).props;

  await screen.rerender(<RecyclingList data={['first']} renderItem={renderItem} />);

  expect(() => onLayout({nativeEvent: {layout: {width: 400, height: 10}}})).not.toThrow();
});
