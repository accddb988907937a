import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import {
  Button,
  Icon,
  IconTile,
  ListGroup,
  OptionRow,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { formatDeviceCounts } from '@/domain/homeSummary';
import { useDevices } from '@/hooks/useDevices';
import { useHomes } from '@/hooks/useHomes';
import { useSheet } from '@/hooks/useSheet';
import { selectHome } from '@/stores/preferencesStore';
import { MAX_LABEL_FONT_SCALE } from '@/theme';

/** About what fits one line at the display size, on a 360-point screen. */
const MAX_SHORT_NAME_LENGTH = 12;

export function HomeSwitcher({ home }: { home: Home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homes = useHomes();
  const devices = useDevices(home.id);
  const sheet = useSheet();

  function handleSelect(homeId: string): void {
    sheet.close();
    selectHome(homeId);
  }

  function openScreen(name: 'CreateHome' | 'Homes'): void {
    sheet.close();
    navigation.navigate(name);
  }

  return (
    <>
      <Touchable aria-label={t('home.switcher.label', { name: home.name })} onPress={sheet.open}>
        <Row gap="xs">
          <Text
            variant={home.name.length > MAX_SHORT_NAME_LENGTH ? 'sheetTitle' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {home.name}
          </Text>
          <Icon name="chevron-down" />
        </Row>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {formatDeviceCounts(devices) || t('home.welcome')}
        </Text>
      </Touchable>
      <Sheet {...sheet.props} title={t('home.switcher.title')}>
        <ListGroup>
          {homes.map(({ id, name, role }) => (
            <OptionRow
              key={id}
              leading={<IconTile icon="home" />}
              title={name}
              subtitle={t(`common.roles.${role}`)}
              selected={id === home.id}
              onPress={() => handleSelect(id)}
            />
          ))}
        </ListGroup>
        <Stack gap="xs">
          <Button
            variant="secondary"
            label={t('home.switcher.create')}
            onPress={() => openScreen('CreateHome')}
          />
          <Button variant="text" label={t('home.switcher.manage')} onPress={() => openScreen('Homes')} />
        </Stack>
      </Sheet>
    </>
  );
}
