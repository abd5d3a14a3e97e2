import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { useRecentBroadcasts } from '../../queries/broadcasts';
import { refreshPublicQueries } from '../../queries/publicQuery';
import { spacing, useIsLargeText } from '../../theme';
import { BroadcastsTile } from './BroadcastsTile';
import { HazardMapsTile } from './HazardMapsTile';
import { HomeHeader } from './HomeHeader';
import { LatestBroadcastSection } from './LatestBroadcastSection';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { OutagesTile } from './OutagesTile';
import { SheltersTile } from './SheltersTile';
import { SituationSection } from './SituationSection';
import { WeatherBanner } from './WeatherBanner';
import { WeatherTile } from './WeatherTile';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { asOf } = useRecentBroadcasts();

  return (
    <Screen
      header={<HomeHeader />}
      asOf={asOf}
      onRefresh={refreshPublicQueries}
    >
      <SituationSection />
      <WeatherBanner />
      <LatestBroadcastSection />
      <NotificationsOffNotice />
      <BroadcastsTile />
      <View style={[styles.tiles, !isLargeText && styles.grid]}>
        <SheltersTile />
        <HazardMapsTile />
        <OutagesTile />
        <WeatherTile />
      </View>
      <Button
        variant="text"
        icon="call"
        label={t('home.emergencyGuide')}
        onPress={() => navigation.navigate('EmergencyGuide')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
