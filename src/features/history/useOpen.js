import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Opens a player's trend or a past session, by id. Back always retraces the way taken. */
export const useOpen = () => {
  const navigation = useNavigation();
  return useMemo(() => {
    // By the second tap of a double tap this screen has lost the focus.
    const push = (screen, params) => navigation.isFocused() && navigation.push(screen, params);
    return {
      trend: playerId => push('PlayerTrend', { playerId }),
      session: sessionId => push('PastSession', { sessionId }),
    };
  }, [navigation]);
};
