import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { LeaveHomeSheet } from '@/components/members/LeaveHomeSheet';
import { Screen } from '@/components/Screen';
import { SettingsIntro } from '@/components/SettingsIntro';
import { Button, Stack, StackHeader } from '@/components/ui';
import { useHomes } from '@/hooks/useHomes';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { DeleteHomeSheet } from './components/DeleteHomeSheet';
import { HomeFields } from './components/HomeFields';

/** Closes itself when the home is deleted or the user is no longer its member. */
export function HomeSettingsScreen({ navigation, route }: ScreenProps<'HomeSettings'>) {
  const { t } = useTranslation();
  const home = useHomes().find(({ id }) => id === route.params.homeId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isOwner = home?.role === 'owner';
  const deleteSheet = useSheet(isOwner);
  const leaveSheet = useSheet(!isOwner);

  useEffect(() => {
    if (!home && isFocused) navigation.goBack();
  }, [home, isFocused, navigation]);

  if (!home) return null;

  return (
    <Screen refreshable header={<StackHeader title={t('homeSettings.title')} />}>
      <SettingsIntro
        illustration={<PorchIllustration width={168} />}
        title={home.name}
        message={t(`homeSettings.role.${home.role}`)}
      />
      <Stack gap="xl">
        <HomeFields home={home} />
        <Button
          variant="dangerOutline"
          label={t(isOwner ? 'homeSettings.delete.action' : 'members.leave.action')}
          disabled={!isOnline}
          onPress={isOwner ? deleteSheet.open : leaveSheet.open}
        />
      </Stack>
      {isOwner ? (
        <DeleteHomeSheet {...deleteSheet.props} home={home} />
      ) : (
        <LeaveHomeSheet {...leaveSheet.props} home={home} />
      )}
    </Screen>
  );
}
