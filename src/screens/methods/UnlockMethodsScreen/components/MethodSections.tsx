import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Badge, IconTile, ListGroup, ListRow, Notice, Section, Text } from '@/components/ui';
import { METHOD_ICONS } from '@/domain/eventText';
import { joinDetails } from '@/domain/text';
import { formatElapsedTime } from '@/domain/time';
import {
  getMethodIconTone,
  getMethodState,
  isRevocationPending,
  METHOD_KINDS,
  type MethodList,
  type UnlockMethod,
} from '@/domain/unlockMethods';
import { useNow } from '@/hooks/useNow';
import { useItemSheet } from '@/hooks/useSheet';

import { MethodSheet } from './MethodSheet';

export function MethodSections({ lock, list: { items, limits } }: { lock: Device; list: MethodList }) {
  const { t } = useTranslation();
  const now = useNow();
  const sheet = useItemSheet<string>();
  const selectedMethod = items.find(({ id }) => id === sheet.item);
  const removingCount = items.filter((method) => getMethodState(method) === 'removing').length;

  function formatSubtitle(method: UnlockMethod): string {
    if (isRevocationPending(getMethodState(method)))
      return t(lock.online ? 'methods.stillWorksOnline' : 'methods.stillWorks');
    return joinDetails(
      method.holderName ?? t(method.isExternal ? 'methods.externalHolder' : 'methods.noHolder'),
      method.lastUsedAt && t('methods.usedAgo', { time: formatElapsedTime(method.lastUsedAt, now) }),
    );
  }

  function renderMethod(method: UnlockMethod) {
    const state = getMethodState(method);
    const tone = getMethodIconTone(state);
    return (
      <ListRow
        key={method.id}
        leading={<IconTile icon={METHOD_ICONS[method.kind]} tone={tone} />}
        title={method.label}
        badge={state !== 'active' && <Badge tone={tone} label={t(`methods.states.${state}`)} />}
        subtitle={formatSubtitle(method)}
        onPress={() => sheet.open(method.id)}
      />
    );
  }

  return (
    <>
      {removingCount > 0 && !lock.online && (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          message={t('methods.removalWarning', { count: removingCount, name: lock.name })}
        />
      )}
      {METHOD_KINDS.map((kind) => {
        const methods = items.filter((method) => method.kind === kind);
        if (methods.length === 0) return null;
        return (
          <Section key={kind} title={t(`methods.sections.${kind}`)} detail={String(methods.length)}>
            <ListGroup>{methods.map(renderMethod)}</ListGroup>
          </Section>
        );
      })}
      <Text variant="secondary" centered>
        {lock.canManage
          ? t('methods.usage', { usedCount: limits.usedCount, capacity: limits.capacity })
          : t('methods.ownOnly')}
      </Text>
      {selectedMethod && <MethodSheet {...sheet.props} lock={lock} method={selectedMethod} />}
    </>
  );
}
