import { useNavigation } from '@react-navigation/native';

/** Returns `editUpdate(draft)`, which opens a failed or refused update in its form. */
export function useEditUpdate() {
  const navigation = useNavigation();

  return function editUpdate({ id, issueId, kind }) {
    navigation.navigate('AddUpdate', { issueId, action: kind, draftId: id });
  };
}
