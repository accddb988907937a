import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { ProgressRing } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { BINDING_STAGES, type FlowState } from '@/domain/addDeviceFlow';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const STROKE_WIDTH = 6;

/** The device inside a ring that fills to the middle of the running stage's share. */
export function BindingRing({ state }: { state: FlowState }) {
  const size = useIsShortScreen() ? 92 : 168;
  const fraction = (BINDING_STAGES.indexOf(state.stage) + 0.5) / BINDING_STAGES.length;
  const progress = useDerivedValue(() => withTiming(fraction, { duration: TRANSITION_DURATION_MS }));

  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={STROKE_WIDTH}
      tone={state.failure ? 'red' : 'accent'}
    >
      <DeviceIllustration type={state.deviceType} size={size - 4 * STROKE_WIDTH} />
    </ProgressRing>
  );
}
