import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportedScript } from '../../domain/importing/importedScript';

export const PAYWALL_REASONS = [
  'medicationLimit',
  'subscriptionRequired',
  'readOnlyProfile',
] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export type TabParamList = {
  Home: undefined;
  Box: undefined;
  VisitPrep: undefined;
  Settings: undefined;
};

/** `medicationId` adds the script to that medication instead of matching or creating one. */
type AddScriptParams = { medicationId?: string };

export type ReviewParams =
  /** With `shouldGoBack`, saving returns to the previous screen instead of Home. */
  | (AddScriptParams & { mode: 'add'; imported?: ImportedScript; shouldGoBack?: boolean })
  | { mode: 'edit'; medicationId: string; scriptId?: string };

export type RootStackParamList = {
  Loading: undefined;
  Recovery: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Add: AddScriptParams | undefined;
  Link: AddScriptParams | undefined;
  Scan: AddScriptParams | undefined;
  Review: ReviewParams;
  CardDetail: { medicationId: string };
  ShowCode: { medicationId: string };
  RecordPickup: { medicationId: string; scriptId?: string };
  CountAll: undefined;
  Archive: undefined;
  PharmacyRun: undefined;
  PharmacyCounter: { itemIds: string[] };
  Trip: undefined;
  BoxSetup: undefined;
  BoxReadiness: undefined;
  GuidedFill: undefined;
  Profiles: undefined;
  Paywall: { reason: PaywallReason } | undefined;
  Terms: undefined;
  Privacy: undefined;
  /** With `isJoining`, setup offers only to join another device. */
  Sync: { isJoining: boolean } | undefined;
};

export type StackScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
