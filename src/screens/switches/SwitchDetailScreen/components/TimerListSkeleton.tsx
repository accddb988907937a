import { useTranslation } from 'react-i18next';

import { ListGroup, Row, Skeleton, Stack } from '@/components/ui';
import { radii, spacing } from '@/theme';

const ROW_COUNT = 2;

export function TimerListSkeleton() {
  const { t } = useTranslation();
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => (
    <Row key={index} style={{ padding: spacing.lg }}>
      <Stack fill gap="sm">
        <Skeleton width={120} height={22} />
        <Skeleton width={80} height={12} />
        <Skeleton width={170} height={10} />
      </Stack>
      <Skeleton width={48} height={28} radius={radii.pill} />
    </Row>
  ));

  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>{rows}</ListGroup>
    </Stack>
  );
}
