import { FlatList } from 'react-native';
import { layout } from '../theme/theme';

/** A list of cards that draws one screenful at first, and little beyond what is in view. */
const List = props => (
  <FlatList
    tabIndex={0}
    initialNumToRender={8}
    maxToRenderPerBatch={6}
    windowSize={3}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.list}
    ListHeaderComponentStyle={layout.stack}
    {...props}
  />
);

export default List;
