import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { color } from '../theme/theme';

const Icon = ({ name, size = 22, tone = 'text' }) => (
  <MaterialDesignIcons name={name} size={size} color={color[tone]} aria-hidden />
);

export default memo(Icon);
