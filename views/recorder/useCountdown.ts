import {useEffect, useEffectEvent, useState} from 'react';
import {useIsTopScreen} from '../../components/screenContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsPickerOpen} from '../../store/lut/selectors';
import {selectIsForeground} from '../../store/system';

type Countdown = {remainingSec: number | null; start(): void; cancel(): void};

/** With the countdown off, `start` calls `onFinish` at once. Covering the screen or leaving the app cancels it. */
export function useCountdown(onFinish: () => void): Countdown {
  const countdownSec = useAppSelector(state => state.settings.countdownSec);
  const isForeground = useAppSelector(selectIsForeground);
  const isPickerOpen = useAppSelector(selectIsPickerOpen);
  const isVisible = useIsTopScreen() && isForeground && !isPickerOpen;
  const [remainingSec, setRemainingSec] = useState<number | null>(null);
  const handleFinish = useEffectEvent(onFinish);

  if (!isVisible && remainingSec !== null) {
    setRemainingSec(null);
  }

  useEffect(() => {
    if (remainingSec === null) {
      return;
    }
    const timer = setTimeout(() => {
      setRemainingSec(remainingSec > 1 ? remainingSec - 1 : null);
      if (remainingSec === 1) {
        handleFinish();
      }
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSec]);

  return {
    remainingSec,
    start: () =>
      countdownSec === 0 ? onFinish() : setRemainingSec(countdownSec),
    cancel: () => setRemainingSec(null),
  };
}
