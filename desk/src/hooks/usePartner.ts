import type { PartnerProfile } from '@rqa/domain/schemas/partner-profile';
import { createContext, useContext } from 'react';

export const ProfileContext = createContext<PartnerProfile | null>(null);

/** Whose key this is. For use inside `KeyGate`. */
export function usePartner(): PartnerProfile {
  return useContext(ProfileContext) as PartnerProfile;
}
