import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
} from 'react';
import {useServices} from '../helpers/servicesContext';
import type {ScreenName} from '../services/Navigator';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {closeScreen, selectTopScreen} from '../store/navigation';

export const ScreenNameContext = createContext<ScreenName>('Home');

export function useIsTopScreen(): boolean {
  const name = useContext(ScreenNameContext);
  return useAppSelector(state => selectTopScreen(state) === name);
}

export function useCloseScreen(): () => void {
  const name = useContext(ScreenNameContext);
  const dispatch = useAppDispatch();
  return useCallback(() => {
    void dispatch(closeScreen(name));
  }, [dispatch, name]);
}

/** Replaces the default of Android's Back while `isEnabled` and while this screen is on top. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const {appLifecycle} = useServices();
  const isActive = useIsTopScreen() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = appLifecycle.addBackListener(() => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [appLifecycle, isActive]);
}
