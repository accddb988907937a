import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HOLD_DURATION_MS } from '@/config/timings';
import { DIAL_ACTIONS, type DialAction, type DialState } from '@/domain/dialState';

import { DialFace } from './DialFace';

const MAX_FINGER_TRAVEL = 40;

interface HoldDialProps {
  state: DialState;
  lockName: string;
  isHolding: boolean;
  onHoldingChange: (isHolding: boolean) => void;
  onAction: (action: DialAction) => void;
}

export function HoldDial({ state, lockName, isHolding, onHoldingChange, onAction }: HoldDialProps) {
  const { t } = useTranslation();
  const actions = DIAL_ACTIONS[state];
  const stateAtTouchStart = useSharedValue(state);
  const isPressed = useSharedValue(false);

  /** Ignores a gesture during which the state changed, so that a press meant to lock can never unlock. */
  function completeGesture(gesture: 'tap' | 'hold'): void {
    if (actions && stateAtTouchStart.get() === state) onAction(actions[gesture]);
  }

  const hold = Gesture.LongPress()
    .withTestId('dial-hold')
    .enabled(actions !== undefined)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .onBegin(() => {
      stateAtTouchStart.set(state);
      isPressed.set(true);
      onHoldingChange(actions?.tap === 'showHint');
      void impactAsync(ImpactFeedbackStyle.Light);
    })
    .onStart(() => {
      onHoldingChange(false);
      void impactAsync(ImpactFeedbackStyle.Heavy);
      completeGesture('hold');
    })
    .onFinalize(() => {
      isPressed.set(false);
      onHoldingChange(false);
    });

  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .enabled(actions !== undefined)
    .maxDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .onStart(() => completeGesture('tap'));

  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)}>
      <View
        accessible
        testID="lock-dial"
        role="button"
        aria-label={t(actions?.hold === 'lock' ? 'lock.lockNamed' : 'lock.unlockNamed', { name: lockName })}
        aria-disabled={!actions}
        aria-busy={state === 'unlocking' || state === 'locking'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => actions && onAction(actions.screenReader)}
      >
        <DialFace state={state} isHolding={isHolding} isPressed={isPressed} />
      </View>
    </GestureDetector>
  );
}
