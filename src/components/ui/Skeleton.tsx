import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { ListGroup } from './ListGroup';
import { Pulse } from './Pulse';
import { Row, Stack } from './Stack';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.small }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <Pulse>
      <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />
    </Pulse>
  );
}

/** The loading state of a ListGroup. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
            <Skeleton width={40} height={40} radius={radii.pill} />
            <Stack fill gap="sm">
              <Skeleton width="40%" height={14} />
              <Skeleton width="65%" height={12} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}
