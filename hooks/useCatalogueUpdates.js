import { useEffect } from 'react';
import { watchCatalogue } from '@/stores/catalogue';
import { useUser } from './useUser';

/** Keeps the device's copy of the catalogue up to date while someone is signed in. */
export function useCatalogueUpdates() {
  const userId = useUser()?.id;
  useEffect(() => (userId ? watchCatalogue() : undefined), [userId]);
}
