import range from 'lodash/range';
import { View } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { color, radius, space } from '../theme/theme';

/** Card shapes that stand in for a list while it is read or planned. */
const LoadingCards = ({ label, count = 4, height = 96 }) => (
  <View accessible role="progressbar" aria-label={label}>
    <SkeletonPlaceholder backgroundColor={color.raised} highlightColor={color.well}>
      <SkeletonPlaceholder.Item gap={space.sm}>
        {range(count).map(key => (
          <SkeletonPlaceholder.Item key={key} height={height} borderRadius={radius.card} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  </View>
);

export default LoadingCards;
