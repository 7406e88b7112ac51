import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FillAction } from '../../domain/box/fillOptions';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { DraftTarget, LinkRequest } from '../../domain/importing/linkDraft';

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

export type AddScriptParams = {
  /** The medication that the script is added from. */
  medicationId?: string;
  /** How many screens beneath this one are earlier steps of adding it. Saving closes them too. */
  earlierStepCount?: number;
};

export type ReviewTarget = DraftTarget & {
  /** The medications that the user has already said the script is not for. */
  declinedMedicationIds?: string[];
};

export type ReviewParams =
  | (AddScriptParams & Partial<ReviewTarget> & { mode: 'add'; imported?: ImportedScript })
  | { mode: 'edit'; medicationId: string; scriptId?: string };

/** A script to confirm. Without `imported`, its link is still to be read. */
export type RepeatRequest = LinkRequest & { imported?: ImportedScript };

export type RootStackParamList = {
  Loading: undefined;
  Recovery: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Add: Pick<AddScriptParams, 'medicationId'> | undefined;
  /** `shareId` changes when a share arrives while the screen is open. */
  Link: (AddScriptParams & { shareId?: string }) | undefined;
  Scan: AddScriptParams | undefined;
  NewRepeats: Pick<AddScriptParams, 'earlierStepCount'> & { requests: RepeatRequest[] };
  Review: ReviewParams;
  MedicationDetail: { medicationId: string };
  /** With `scheduleId`, corrects that entry of History. */
  Dose: { medicationId: string; scheduleId?: string };
  ShowCode: { medicationId: string };
  RecordPickup: { medicationId: string; scriptId?: string; isAlreadyCounted?: boolean };
  CountAll: undefined;
  Archive: undefined;
  PharmacyRun: undefined;
  PharmacyCounter: { itemIds: string[]; isAlreadyCollected: boolean };
  MedicationList: undefined;
  PersonDetails: undefined;
  PauseReview: { profileId: string };
  Trip: { tripId: string } | undefined;
  BoxSetup: undefined;
  BoxReadiness: undefined;
  GuidedFill: { action: FillAction };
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
