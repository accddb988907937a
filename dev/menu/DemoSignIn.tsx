import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui';
import { startSession } from '@/stores/sessionLifecycle';

import { devServices } from '../services/devServices';
import { requestSimulator, showSimulatorError, useSimulatorList } from '../simulator';
import { MenuSection } from './MenuSection';

const DEMO_ACCOUNTS = [
  { label: 'Alex (owner)', email: 'alex@example.com' },
  { label: 'Sam (admin)', email: 'sam@example.com' },
  { label: 'Maya (member)', email: 'maya@example.com' },
];

async function signInAs(email: string): Promise<void> {
  const session = await requestSimulator<Schemas['SessionResponse']>('POST', '/sessions', { email });
  await startSession(devServices, session);
}

export function DemoSignIn() {
  const messages = useSimulatorList<{ body: string }>('/mail');
  const latestCode = messages?.flatMap(({ body }) => body.match(/code is (\d{6})/)?.[1] ?? []).at(-1);
  const title = latestCode ? `Demo sign-in · latest e-mailed code: ${latestCode}` : 'Demo sign-in';

  return (
    <MenuSection title={messages ? title : 'Waiting for the dev server…'}>
      {DEMO_ACCOUNTS.map(({ label, email }) => (
        <Chip
          key={email}
          label={label}
          disabled={!messages}
          onPress={() => signInAs(email).catch(showSimulatorError)}
        />
      ))}
    </MenuSection>
  );
}
