import { Children } from 'react';
import { View } from 'react-native';
import ListGroupItem from './ListGroupItem';

const ListGroup = ({ children, ...viewProps }) => {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
};

export default ListGroup;
