import { usePhotoPlacer } from '../../context/PhotoContext';
import { useRouting } from '../../context/RoutingContext';
import { useTourGuide } from '../../context/ToursContext';
import { useWatched } from '../../hooks/useWatched';

export type Task = 'tour' | 'orbit' | 'photo' | 'route';

/** The foremost thing that the user is doing in the view. Other controls make way for its card. */
export function useOpenTask(): Task | null {
  const ride = useWatched(useTourGuide().ride);
  const placement = useWatched(usePhotoPlacer().placement);
  const query = useWatched(useRouting().query);
  if (ride) {
    return ride.kind;
  }
  if (placement) {
    return 'photo';
  }
  return query ? 'route' : null;
}
