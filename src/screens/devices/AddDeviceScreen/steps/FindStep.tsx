import { CameraFinder } from '../components/CameraFinder';
import { CodeForm } from '../components/CodeForm';
import { FindScreen } from '../components/FindScreen';
import { NearbySearch } from '../components/NearbySearch';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useScanPermission } from '../hooks/useScanPermission';

export function FindStep({ flow }: { flow: AddDeviceFlow }) {
  const { findMethod, nearbyDevice } = flow.state;
  useScanPermission(flow, 'camera');
  useScanPermission(flow, 'bluetooth');

  if (findMethod === 'camera') return <CameraFinder flow={flow} />;
  // An advertisement has no passcode, so a nearby device needs its printed code too.
  if (findMethod === 'manual' || nearbyDevice) return <CodeForm key={findMethod} flow={flow} />;
  return (
    <FindScreen flow={flow}>
      <NearbySearch flow={flow} />
    </FindScreen>
  );
}
