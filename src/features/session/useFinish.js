import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { confirmFinish } from './confirmations';

/** Finishes a session, once confirmed, and turns to its final ranking. */
export const useFinish = session => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async () => {
    if (await dispatch(confirmFinish(session))) navigation.navigate('Ranking');
  };
};
