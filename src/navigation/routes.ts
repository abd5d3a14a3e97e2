import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Schemas } from '../api/types';

/**
 * Each route's parameters. The staff areas in `./screens` add their own routes,
 * whose names all start with `Staff`.
 */
export interface RouteParams {
  Home: undefined;
  BroadcastList: undefined;
  BroadcastDetail: { broadcastId: string; shouldAutoplay?: boolean };
  Settings: undefined;
  Language: undefined;
  Appearance: undefined;
  Privacy: undefined;
  Licences: undefined;
  MyDistrict: undefined;
  AlertCheck: undefined;
  NotificationPermission: undefined;
  Shelters: { isOpenOnly?: boolean; hazards?: Schemas['Hazard'][] } | undefined;
  ShelterDetail: { shelterId: string };
  HazardMaps: undefined;
  HazardMapViewer: { kind: Schemas['HazardMapKind'] };
  Weather: undefined;
  AlertLevels: undefined;
  Outages: undefined;
  EmergencyGuide: undefined;
  GuideTopic: { topic: 'messageBoard' | 'earthquake' | 'flood' | 'landslide' };
  PhraseCards: undefined;
  PhraseCard: {
    phraseId:
      | 'shelter'
      | 'doctor'
      | 'ambulance'
      | 'trapped'
      | 'language'
      | 'water'
      | 'medicine'
      | 'allergy'
      | 'family';
  };
}

export type RouteName = keyof RouteParams;

/** React Navigation requires a type alias here, not an interface. */
export type RootStackParamList = { [Name in RouteName]: RouteParams[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The screens of one area, by route name. */
export type ScreenMap = {
  [Name in RouteName]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
