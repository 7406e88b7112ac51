import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import { selectDatabaseStatus } from '../features/runtime/runtimeSelectors';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { TermsScreen } from '../screens/billing/TermsScreen';
import { BoxReadinessScreen } from '../screens/box/BoxReadinessScreen';
import { BoxSetupScreen } from '../screens/box/BoxSetupScreen';
import { GuidedFillScreen } from '../screens/box/GuidedFillScreen';
import { DoseScreen } from '../screens/doses/DoseScreen';
import { ArchiveScreen } from '../screens/home/ArchiveScreen';
import { AddScreen } from '../screens/importing/AddScreen';
import { LinkScreen } from '../screens/importing/LinkScreen';
import { NewRepeatsScreen } from '../screens/importing/NewRepeatsScreen';
import { ScanScreen } from '../screens/importing/ScanScreen';
import { MedicationDetailScreen } from '../screens/medicationDetail/MedicationDetailScreen';
import { MedicationListScreen } from '../screens/medicationList/MedicationListScreen';
import { PersonDetailsScreen } from '../screens/medicationList/PersonDetailsScreen';
import { PauseReviewScreen } from '../screens/pauses/PauseReviewScreen';
import { PharmacyCounterScreen } from '../screens/pharmacyRun/PharmacyCounterScreen';
import { PharmacyRunScreen } from '../screens/pharmacyRun/PharmacyRunScreen';
import { RecordPickupScreen } from '../screens/pickup/RecordPickupScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ShowCodeScreen } from '../screens/showCode/ShowCodeScreen';
import { LoadingScreen } from '../screens/startup/LoadingScreen';
import { RecoveryScreen } from '../screens/startup/RecoveryScreen';
import { CountAllScreen } from '../screens/stock/CountAllScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import type { RootStackParamList } from '../shared/navigation/routes';
import { useAppSelector } from '../store/hooks';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal presentation, which would cover sheets, toasts and the lock screen. */
export function RootNavigator() {
  const databaseStatus = useAppSelector(selectDatabaseStatus);
  const hasOpenFailed = databaseStatus !== 'loading' && databaseStatus !== 'ready';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {databaseStatus === 'loading' && (
        <Stack.Screen name="Loading" component={LoadingScreen} options={{ animation: 'none' }} />
      )}
      {hasOpenFailed && (
        <Stack.Screen name="Recovery" component={RecoveryScreen} options={{ animation: 'none' }} />
      )}
      {databaseStatus === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'none' }} />
          <Stack.Screen name="Add" component={AddScreen} />
          <Stack.Screen name="Link" component={LinkScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="NewRepeats" component={NewRepeatsScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
          <Stack.Screen name="Dose" component={DoseScreen} />
          <Stack.Screen name="ShowCode" component={ShowCodeScreen} />
          <Stack.Screen name="RecordPickup" component={RecordPickupScreen} />
          <Stack.Screen name="CountAll" component={CountAllScreen} />
          <Stack.Screen name="Archive" component={ArchiveScreen} />
          <Stack.Screen name="PharmacyRun" component={PharmacyRunScreen} />
          <Stack.Screen name="PharmacyCounter" component={PharmacyCounterScreen} />
          <Stack.Screen name="Trip" component={TripScreen} />
          <Stack.Screen name="MedicationList" component={MedicationListScreen} />
          <Stack.Screen name="PersonDetails" component={PersonDetailsScreen} />
          <Stack.Screen name="PauseReview" component={PauseReviewScreen} />
          <Stack.Screen name="BoxSetup" component={BoxSetupScreen} />
          <Stack.Screen name="BoxReadiness" component={BoxReadinessScreen} />
          <Stack.Screen name="GuidedFill" component={GuidedFillScreen} />
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
