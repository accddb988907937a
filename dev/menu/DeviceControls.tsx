import { useState } from 'react';

import { Chip } from '@/components/ui';
import { useHomeStore } from '@/stores/homeStore';

import { changeSimulator, type SimulatedDevice, useSimulatedDevices } from '../simulator';
import { MenuSection } from './MenuSection';

interface StateToggle {
  label: string;
  deviceType?: SimulatedDevice['type'];
  field: keyof SimulatedDevice;
  onValue: unknown;
  offValue: unknown;
}

const STATE_TOGGLES: StateToggle[] = [
  { label: 'Offline', field: 'online', onValue: false, offValue: true },
  { label: 'Wall switch', deviceType: 'switch', field: 'power', onValue: true, offValue: false },
  { label: 'Deadbolt', deviceType: 'lock', field: 'mode', onValue: 'deadbolt', offValue: 'normal' },
  { label: 'Battery 15%', deviceType: 'lock', field: 'battery', onValue: 15, offValue: 82 },
  { label: 'Jammed', deviceType: 'lock', field: 'jammed', onValue: true, offValue: false },
  { label: 'Always open', deviceType: 'lock', field: 'mode', onValue: 'alwaysOpen', offValue: 'normal' },
  { label: 'Drop replies', field: 'dropReplies', onValue: true, offValue: false },
  { label: 'Delay commands 11 s', field: 'commandDelayMs', onValue: 11_000, offValue: 0 },
];

/** Changes the state of the user's simulated devices, and makes attempts at their doors. */
export function DeviceControls() {
  const devices = Object.values(useHomeStore((state) => state.devicesById));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDevice = devices.find(({ id }) => id === selectedId) ?? devices[0];
  const simulatedDevice = useSimulatedDevices().find(
    ({ hardwareId }) => hardwareId === selectedDevice?.hardwareId,
  );
  if (!simulatedDevice) return null;

  const path = `/devices/${simulatedDevice.hardwareId}`;
  const toggles = STATE_TOGGLES.filter(
    ({ deviceType }) => !deviceType || deviceType === simulatedDevice.type,
  );
  return (
    <>
      <MenuSection title="Device">
        {devices.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === selectedDevice?.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </MenuSection>
      <MenuSection title="State">
        {toggles.map(({ label, field, onValue, offValue }) => {
          const isOn = simulatedDevice[field] === onValue;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              selected={isOn}
              onPress={() => changeSimulator('PATCH', path, { [field]: isOn ? offValue : onValue })}
            />
          );
        })}
      </MenuSection>
      {simulatedDevice.type === 'lock' && (
        <MenuSection title="At the door">
          {listAttempts(simulatedDevice).map(({ label, ...attempt }) => (
            <Chip
              key={label}
              label={label}
              onPress={() => changeSimulator('POST', `${path}/unlock-attempts`, attempt)}
            />
          ))}
        </MenuSection>
      )}
    </>
  );
}

function listAttempts(lock: SimulatedDevice) {
  return [
    { label: 'Inside handle', method: 'inside' },
    { label: 'Key', method: 'key' },
    { label: 'Wrong password', method: 'password', password: '0' },
    ...Object.entries(lock.credentials).map(([slot, { kind }]) => ({
      label: `Slot ${slot}: ${kind}`,
      method: kind,
      slot: Number(slot),
    })),
  ];
}
