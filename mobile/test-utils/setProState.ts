import { buildProFields } from '../../dev/fakes/buildProFields';

/** Stores the user as a pull would deliver them. After a render, call it inside `act`. */
export function setProState({ adapters, services }, proState) {
  const { store, updateUser } = services.sessionService;
  const proFields = buildProFields(proState, adapters.clock.getNowMs());
  return updateUser({ ...store.getState().user, ...proFields });
}
