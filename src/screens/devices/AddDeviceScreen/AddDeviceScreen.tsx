import type { Home } from '@/api/types';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { hasUnsentEntries } from '@/domain/addDeviceFlow';
import { useGatewayStatus } from '@/hooks/useBindings';
import { useCurrentHome } from '@/hooks/useHomes';

import { BlockedScreen } from './components/BlockedScreen';
import { type AddDeviceFlow, useAddDeviceFlow } from './hooks/useAddDeviceFlow';
import { FindStep } from './steps/FindStep';
import { NameStep } from './steps/NameStep';
import { ProgressStep } from './steps/ProgressStep';
import { SuccessStep } from './steps/SuccessStep';
import { TypeStep } from './steps/TypeStep';
import { WifiStep } from './steps/WifiStep';

export function AddDeviceScreen() {
  const home = useCurrentHome();
  // Losing the home selects another one, which must not inherit the entries.
  return home.canManage ? <HomeFlow key={home.id} home={home} /> : <BlockedScreen reason="forbidden" />;
}

function HomeFlow({ home }: { home: Home }) {
  const flow = useAddDeviceFlow(home.id);
  return (
    <>
      <CurrentStep flow={flow} />
      <UnsavedChangesGuard hasChanges={hasUnsentEntries(flow.state)} />
    </>
  );
}

function CurrentStep({ flow }: { flow: AddDeviceFlow }) {
  const { step, deviceId } = flow.state;
  const gatewayStatus = useGatewayStatus(flow.homeId);

  if (deviceId) {
    const Step = step === 'name' ? NameStep : SuccessStep;
    return <Step flow={flow} deviceId={deviceId} />;
  }
  if (step === 'progress') return <ProgressStep flow={flow} />;
  if (step === 'wifi') return <WifiStep flow={flow} />;
  if (gatewayStatus && gatewayStatus !== 'connected') return <BlockedScreen reason={gatewayStatus} />;
  return step === 'find' ? <FindStep flow={flow} /> : <TypeStep flow={flow} />;
}
