import type { PoiType, SeasonTag } from '@hiking/domain/catalog';
import type { MountainFilter } from '@hiking/domain/filter';
import type { LatLon } from '@hiking/domain/geo';
import type { MissionSeries, MissionTier } from '@hiking/domain/mission';
import type { QuotaFeature } from '@hiking/domain/quota';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Records: undefined;
  Hike: undefined;
  Crew: undefined;
  Plants: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string; resendAtMs: number };
  DisplayName: undefined;
  PermissionSetup: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  Search: undefined;
  MountainList: { tag: 'top100' | SeasonTag; mapCenter: LatLon };
  ForestTrailList: undefined;
  ForestTrailDetail: { forestTrailId: string };
  MountainDetail: { mountainId: string; filter?: MountainFilter };
  MountainPoints: { mountainId: string; type?: PoiType };
  TrailComparison: { mountainId: string; trailIds: string[] };
  TrailDetail: { trailId: string };
  TrailPreview: { trailId: string };
  RecordSummary: { recordId: string };
  RecordMap: { recordId: string };
  ShareRecord: { recordId: string };
  ArFinder: undefined;
  HikeVideo: { recordId: string };
  GpxImport: undefined;
  CreateCrew: undefined;
  JoinCrew: undefined;
  CrewRoute: { crewId: string };
  CrewChat: { crewId: string };
  CrewMemory: { crewId: string };
  Meetups: { mountainId: string } | undefined;
  NewMeetup: { mountainId?: string };
  EditMeetup: { meetupId: string };
  MeetupDetail: { meetupId: string };
  MeetupComments: { meetupId: string };
  MeetingPoint: { meetupId: string };
  Album: { threadId: string };
  Missions: undefined;
  MissionDetail: { series: MissionSeries; tier?: MissionTier };
  Rankings: undefined;
  PlantCamera: undefined;
  PlantResult: { plantId: string };
  PlantDetail: { plantId: string };
  PlantEdit: { plantId: string };
  HikePlants: { recordId: string };
  Paywall: { reachedLimit: QuotaFeature } | undefined;
  Audiobooks: undefined;
  AudiobookPlayer: undefined;
  OfflineMaps: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DataCredits: undefined;
  Passkeys: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  DeletedAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

type TypedRootNavigator = ReturnType<typeof createNativeStackNavigator<RootStackParamList>>;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
  interface RootNavigator extends TypedRootNavigator {}
}
