import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HOLD_DURATION_MS } from '@/config/timings';
import { DIAL_ACTIONS, type DialAction, type DialState } from '@/domain/dialState';
import { useTouchGuard } from '@/hooks/useTouchGuard';

import { DialFace } from './DialFace';

const MAX_FINGER_TRAVEL = 40;
/** A gesture event that is older was queued while JavaScript was blocked or suspended. */
const GESTURE_TIMEOUT_MS = HOLD_DURATION_MS + 2_000;
/** If `onBegin` and `onStart` arrive closer together, both were queued, and the hold's age is unknown. */
const MIN_OBSERVED_HOLD_MS = 200;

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
  const { beginTouch, isTouchValid } = useTouchGuard(state, GESTURE_TIMEOUT_MS);
  const isPressed = useSharedValue(false);
  const label = t(actions?.hold === 'lock' ? 'lock.lockNamed' : 'lock.unlockNamed', { name: lockName });

  /** A press that was meant to lock never unlocks, and a hold never unlocks late. */
  function completeGesture(gesture: 'tap' | 'hold'): void {
    if (!actions) return;
    if (gesture === 'hold' && isTouchValid(MIN_OBSERVED_HOLD_MS)) onAction(actions.hold);
    else if (actions.tap === 'showHint' || isTouchValid()) onAction(actions.tap);
  }

  function handleScreenReaderAction(): void {
    if (actions) onAction(actions.screenReader);
  }

  const hold = Gesture.LongPress()
    .withTestId('dial-hold')
    .enabled(actions !== undefined)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .onBegin(() => {
      beginTouch();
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
        aria-label={label}
        aria-disabled={!actions}
        aria-busy={state === 'unlocking' || state === 'locking'}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={handleScreenReaderAction}
        // VoiceOver's double tap arrives here, not as the `activate` action.
        onAccessibilityTap={handleScreenReaderAction}
      >
        <DialFace state={state} isHolding={isHolding} isPressed={isPressed} />
      </View>
    </GestureDetector>
  );
}
