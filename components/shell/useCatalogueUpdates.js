import { useEffect } from 'react';
import { useUser } from '@/hooks/account/useUser';
import { watchCatalogue } from '@/stores/catalogue';

/** Keeps the device's copy of the catalogue up to date while someone is signed in. */
export function useCatalogueUpdates() {
  const userId = useUser()?.id;
  useEffect(() => (userId ? watchCatalogue() : undefined), [userId]);
}
