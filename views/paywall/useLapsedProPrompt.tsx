import {useState, type ReactElement} from 'react';
import {useStore} from 'react-redux';
import {selectShouldConfirmLapse} from '../../store/entitlement/selectors';
import {lapseAccepted} from '../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {toastExpired} from '../../store/toast';
import type {RootState} from '../../store/types';
import {LapsedProPrompt} from './LapsedProPrompt';

type LapsedProGuard = {
  /** Calls `startTake` at once, or after the user has agreed to record on the free tier. */
  guardStart(startTake: () => void): void;
  /** Covers the screen, so render it last. */
  prompt: ReactElement | null;
};

export function useLapsedProPrompt(): LapsedProGuard {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const shouldConfirm = useAppSelector(selectShouldConfirmLapse);
  const [deferred, setDeferred] = useState<{startTake(): void} | null>(null);
  // Pro can return while the question is open.
  if (deferred && !shouldConfirm) {
    setDeferred(null);
  }
  return {
    guardStart(startTake) {
      // A deferred `startTake` can call this again before the next render.
      if (selectShouldConfirmLapse(store.getState())) {
        // The downgrade toast would cover the question, which repeats its text.
        dispatch(toastExpired());
        setDeferred({startTake});
      } else {
        startTake();
      }
    },
    prompt: deferred && (
      <LapsedProPrompt
        onConfirm={() => {
          dispatch(lapseAccepted());
          deferred.startTake();
        }}
        onCancel={() => setDeferred(null)}
      />
    ),
  };
}
