import { PRIMARY_PROFILE_ID } from '../profiles/profile';

export const ENTITLEMENTS = ['free', 'trial', 'subscribed'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export function isProfileReadOnly(profileId: string, entitlement: Entitlement): boolean {
  return entitlement === 'free' && profileId !== PRIMARY_PROFILE_ID;
}
