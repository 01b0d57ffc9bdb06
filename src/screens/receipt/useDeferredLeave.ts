import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** While `isDeferring`, holds back a navigation that would remove the screen, then performs it. */
export function useDeferredLeave(isDeferring: boolean): void {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDeferring, ({data}) => setDeferredAction(data.action));

  useEffect(() => {
    if (!isDeferring && deferredAction) {
      navigation.dispatch(deferredAction);
    }
  }, [isDeferring, deferredAction, navigation]);
}
