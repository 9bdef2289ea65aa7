import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { DeletedAccountScreen } from '../features/account/DeletedAccountScreen';
import { DevicesScreen } from '../features/account/DevicesScreen';
import { PasskeysScreen } from '../features/account/PasskeysScreen';
import { AlbumScreen } from '../features/albums/AlbumScreen';
import { ArFinderScreen } from '../features/ar/ArFinderScreen';
import { AudiobooksScreen } from '../features/audiobooks/library/AudiobooksScreen';
import { AudiobookPlayerScreen } from '../features/audiobooks/player/AudiobookPlayerScreen';
import { CrewChatScreen } from '../features/crew/CrewChatScreen';
import { CrewMemoryScreen } from '../features/crew/memories/CrewMemoryScreen';
import { CrewRouteScreen } from '../features/crew/route/CrewRouteScreen';
import { CreateCrewScreen } from '../features/crew/start/CreateCrewScreen';
import { JoinCrewScreen } from '../features/crew/start/JoinCrewScreen';
import { ForestTrailDetailScreen } from '../features/explore/lists/ForestTrailDetailScreen';
import { ForestTrailListScreen } from '../features/explore/lists/ForestTrailListScreen';
import { MountainListScreen } from '../features/explore/lists/MountainListScreen';
import { GpxImportScreen } from '../features/gpx/GpxImportScreen';
import { MeetupDetailScreen } from '../features/meetups/detail/MeetupDetailScreen';
import { EditMeetupScreen, NewMeetupScreen } from '../features/meetups/form/form-screens';
import { MeetupsScreen } from '../features/meetups/list/MeetupsScreen';
import { MeetingPointScreen } from '../features/meetups/map/MeetingPointScreen';
import { MeetupCommentsScreen } from '../features/meetups/MeetupCommentsScreen';
import { MissionDetailScreen } from '../features/missions/detail/MissionDetailScreen';
import { MissionsScreen } from '../features/missions/overview/MissionsScreen';
import { BlockedUsersScreen } from '../features/moderation/BlockedUsersScreen';
import { TrailComparisonScreen } from '../features/mountain/comparison/TrailComparisonScreen';
import { MountainDetailScreen } from '../features/mountain/MountainDetailScreen';
import { MountainPointsScreen } from '../features/mountain/points/MountainPointsScreen';
import { OfflineMapsScreen } from '../features/offline-maps/screen/OfflineMapsScreen';
import { DisplayNameScreen } from '../features/onboarding/DisplayNameScreen';
import { getOnboardingStep } from '../features/onboarding/onboarding-step';
import { PermissionSetupScreen } from '../features/onboarding/PermissionSetupScreen';
import { SignInCodeScreen } from '../features/onboarding/SignInCodeScreen';
import { SignInEmailScreen } from '../features/onboarding/SignInEmailScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { PlantCameraScreen } from '../features/plants/camera/PlantCameraScreen';
import { HikePlantsScreen } from '../features/plants/collection/HikePlantsScreen';
import { PlantDetailScreen } from '../features/plants/detail/PlantDetailScreen';
import { PlantEditScreen } from '../features/plants/detail/PlantEditScreen';
import { PlantResultScreen } from '../features/plants/detail/PlantResultScreen';
import { PaywallScreen } from '../features/premium/PaywallScreen';
import { TrailPreviewScreen } from '../features/preview-3d/TrailPreviewScreen';
import { RankingsScreen } from '../features/rankings/RankingsScreen';
import { RecordMapScreen } from '../features/records/summary/RecordMapScreen';
import { RecordSummaryScreen } from '../features/records/summary/RecordSummaryScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { useSession } from '../features/session/use-session';
import { DataCreditsScreen } from '../features/settings/DataCreditsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShareRecordScreen } from '../features/sharing/ShareRecordScreen';
import { TrailDetailScreen } from '../features/trail/TrailDetailScreen';
import { HikeVideoScreen } from '../features/video/HikeVideoScreen';
import { AccountScreenLayout } from './AccountScreenLayout';
import { MainDrawer } from './MainDrawer';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const accountScreens = (
  <>
    <Stack.Screen name="Main" component={MainDrawer} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="MountainList" component={MountainListScreen} />
    <Stack.Screen name="ForestTrailList" component={ForestTrailListScreen} />
    <Stack.Screen name="ForestTrailDetail" component={ForestTrailDetailScreen} />
    <Stack.Screen name="MountainDetail" component={MountainDetailScreen} />
    <Stack.Screen name="MountainPoints" component={MountainPointsScreen} />
    <Stack.Screen name="TrailComparison" component={TrailComparisonScreen} />
    <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
    {/* A swipe back would conflict with a drag along the scrub bar. */}
    <Stack.Screen
      name="TrailPreview"
      component={TrailPreviewScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="RecordSummary" component={RecordSummaryScreen} />
    <Stack.Screen name="RecordMap" component={RecordMapScreen} />
    {/* A horizontal drag moves the photo or the labels, so only the screen's edge swipes back. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="ShareRecord" component={ShareRecordScreen} />
      <Stack.Screen name="ArFinder" component={ArFinderScreen} />
    </Stack.Group>
    <Stack.Screen name="HikeVideo" component={HikeVideoScreen} />
    <Stack.Screen name="GpxImport" component={GpxImportScreen} />
    <Stack.Screen name="CreateCrew" component={CreateCrewScreen} />
    <Stack.Screen name="JoinCrew" component={JoinCrewScreen} />
    <Stack.Screen name="CrewRoute" component={CrewRouteScreen} />
    <Stack.Screen name="CrewChat" component={CrewChatScreen} />
    <Stack.Screen name="CrewMemory" component={CrewMemoryScreen} />
    <Stack.Screen name="Meetups" component={MeetupsScreen} />
    <Stack.Screen name="NewMeetup" component={NewMeetupScreen} />
    <Stack.Screen name="EditMeetup" component={EditMeetupScreen} />
    <Stack.Screen name="MeetupDetail" component={MeetupDetailScreen} />
    <Stack.Screen name="MeetupComments" component={MeetupCommentsScreen} />
    <Stack.Screen name="MeetingPoint" component={MeetingPointScreen} />
    <Stack.Screen name="Album" component={AlbumScreen} />
    <Stack.Screen name="Missions" component={MissionsScreen} />
    <Stack.Screen name="MissionDetail" component={MissionDetailScreen} />
    <Stack.Screen name="Rankings" component={RankingsScreen} />
    <Stack.Screen name="Audiobooks" component={AudiobooksScreen} />
    <Stack.Screen
      name="AudiobookPlayer"
      component={AudiobookPlayerScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
    <Stack.Screen
      name="PlantCamera"
      component={PlantCameraScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen
      name="PlantResult"
      component={PlantResultScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
    <Stack.Screen name="PlantEdit" component={PlantEditScreen} />
    <Stack.Screen name="HikePlants" component={HikePlantsScreen} />
    <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="DeletedAccount" component={DeletedAccountScreen} />
  </>
);

/** The session selects the routes that exist, so no screen navigates after a sign-in or sign-out. */
export function RootStack() {
  const session = useSession();
  const step = getOnboardingStep(session);
  const canSignIn = session === null || (session.isExpired && !session.isDeleted);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {step === 'signIn' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {step === 'displayName' && <Stack.Screen name="DisplayName" component={DisplayNameScreen} />}
      {step === 'permissions' && (
        <Stack.Screen name="PermissionSetup" component={PermissionSetupScreen} />
      )}
      {step === 'complete' && (
        <Stack.Group screenLayout={(layoutProps) => <AccountScreenLayout {...layoutProps} />}>
          {accountScreens}
        </Stack.Group>
      )}
      {canSignIn && (
        <>
          <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
