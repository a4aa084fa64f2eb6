import { useAppServices } from '../../services/context';

/** Tailwind's `max-md`. */
const FULL_WIDTH_SIDEBAR_QUERY = '(width < 48rem)';

/** Returns the function that closes the sidebar if it covers the map, as it does in a narrow window. */
export function useRevealMap(): () => void {
  const { preferences } = useAppServices();

  return () => {
    if (matchMedia(FULL_WIDTH_SIDEBAR_QUERY).matches)
      preferences.setState({ isSidebarOpen: false });
  };
}
