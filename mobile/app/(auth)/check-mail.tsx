import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CheckMailPage } from '../../components/account/auth/CheckMailPage';
import { useServices } from '../../hooks/useServices';

export default function CheckMailScreen(): ReactElement {
  const linkRequest = useStore(useServices().authService.store, (state) => state.linkRequest);
  return linkRequest ? <CheckMailPage linkRequest={linkRequest} /> : <Redirect href="/sign-in" />;
}
