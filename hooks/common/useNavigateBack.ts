import { NavigationContext } from '@react-navigation/native';
import { router } from 'expo-router';
import { useContext } from 'react';

/**
 * Returns the function that closes the caller's screen. It does nothing once that screen has lost the focus, so neither
 * a double tap nor a late response closes another one. With no screen beneath, it opens the list.
 */
export function useNavigateBack(): () => void {
  const navigation = useContext(NavigationContext);
  return () => {
    if (!navigation?.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
