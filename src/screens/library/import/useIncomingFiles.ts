import { useEffect, useEffectEvent } from 'react';
import { subscribeToIncomingFiles } from '../../../actions/import/subscribeToIncomingFiles';
import { useAppDispatch } from '../../../state/hooks';
import { useAppNavigation } from '../../routes';

/** Imports files from other apps, and brings the Library to the front to show the outcome. */
export function useIncomingFiles(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showLibrary = useEffectEvent(() => {
    if (!navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  });
  useEffect(() => dispatch(subscribeToIncomingFiles(() => showLibrary())), [dispatch]);
}
