import { useContext } from 'react';
import { AdaptersContext } from '../adapters/AdaptersContext';

/** @returns {import('../adapters/AdaptersContext').Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
