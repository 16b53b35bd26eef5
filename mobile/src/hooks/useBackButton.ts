import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button undo a step of this screen, instead of closing the app. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [active, navigation]);
}
