import { useNavigation } from '@react-navigation/native';
import { closeSheet } from '../../components/overlay/overlays';

/** Gives a function that takes a change, with its `headline`, from a sheet to its preview. */
export const usePropose = sessionId => {
  const navigation = useNavigation();
  return (change, headline) => {
    closeSheet();
    navigation.navigate('ChangePreview', { sessionId, change, headline });
  };
};
