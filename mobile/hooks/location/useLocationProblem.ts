import { getLocationProblem, type LocationProblem } from '../../services/location/locationProblem';
import { useLocationState } from '../hunts/live/useLiveState';

export function useLocationProblem(): LocationProblem | null {
  return useLocationState(({ access }) => access && getLocationProblem(access));
}
