import { useApplications } from '../features/applications/applicationQueries';
import { useDocuments } from '../features/documents/documentQueries';
import { useProfile } from '../features/profile/profileQueries';
import { useSavedListings } from '../features/saved/savedQueries';

/** Keeps the tabs that are readable offline loaded, whether or not the user has opened them. */
export function useOfflineData() {
  useProfile();
  useDocuments();
  useSavedListings();
  useApplications();
}
