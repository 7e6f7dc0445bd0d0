import { useState } from 'react';
import { findCountry, type Country } from '../../data/countries';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

/**
 * `country` is the stored choice, else the device's region, else null. It is also held in state,
 * so that every country stays reachable while the profile is read-only.
 */
export function useSelectedCountry() {
  const { locale } = useServices();
  const storedCode = useProfile((profile) => profile.countryCode);
  const updateProfile = useUpdateProfile();
  const [country, setCountry] = useState(
    () => findCountry(storedCode) ?? findCountry(locale.getRegionCode()),
  );

  function selectCountry(nextCountry: Country) {
    setCountry(nextCountry);
    updateProfile({ countryCode: nextCountry.id });
  }

  return { country, selectCountry };
}
