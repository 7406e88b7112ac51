import type { ExternalDevice } from '../household/externalDevice';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';

export const ENTITLEMENTS = ['free', 'trial', 'subscribed'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

/** The free tier can edit the primary profile, and any that was a device's primary before it joined. */
export function isProfileReadOnly(
  profileId: string,
  entitlement: Entitlement,
  externalDevices: readonly ExternalDevice[],
): boolean {
  return (
    entitlement === 'free' &&
    profileId !== PRIMARY_PROFILE_ID &&
    !externalDevices.some(device => device.hasJoined && device.primaryProfileId === profileId)
  );
}
