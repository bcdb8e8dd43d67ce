import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Opens the verification form, unless a link has opened another screen. */
export default function VerificationRedirect() {
  const navigation = useNavigation();

  useEffect(() => {
    if (navigation.getRootState()?.index === 0) navigation.navigate('Verification');
  }, [navigation]);

  return null;
}
