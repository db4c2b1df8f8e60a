import { View } from 'react-native';
import LoadingCards from '../../../components/LoadingCards';
import { layout } from '../../../theme/theme';

const HistoryLoading = () => (
  <View style={layout.list}>
    <LoadingCards label="Loading history" count={3} />
  </View>
);

export default HistoryLoading;
