import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/common';
import { useRecentBroadcasts } from '../../queries/broadcasts';
import { refreshPublicQueries } from '../../queries/publicQuery';
import { spacing, useIsLargeText } from '../../theme';
import { BroadcastsTile } from './BroadcastsTile';
import { EmergencyGuideTile } from './EmergencyGuideTile';
import { HazardMapsTile } from './HazardMapsTile';
import { HomeHeader } from './HomeHeader';
import { LatestBroadcastSection } from './LatestBroadcastSection';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { OutagesTile } from './OutagesTile';
import { SheltersTile } from './SheltersTile';
import { SituationSection } from './SituationSection';
import { WeatherBanner } from './WeatherBanner';
import { WeatherTile } from './WeatherTile';

export function HomeScreen() {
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
      <EmergencyGuideTile />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
