import type { SignInIntent } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { SignInProblem } from '../../services/account/auth/signInFailure';
import { signInFormSchema, type SignInFormValues } from '../../validation/signInSchemas';
import { useSession } from '../useSession';
import { useLinkSender } from './useLinkSender';

interface EmailForm {
  control: Control<SignInFormValues>;
  submitForm: () => void;
  isSending: boolean;
  problem: SignInProblem | null;
}

/** After an expired session, the form starts with that user's address. */
export function useEmailForm(intent: SignInIntent): EmailForm {
  const router = useRouter();
  const { user } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: user?.email ?? '' },
  });
  const { sendLink, isSending, problem } = useLinkSender(() => {
    Keyboard.dismiss();
    router.navigate('/check-mail');
  });
  const submitForm = handleSubmit(({ email }) => sendLink({ email, intent }));

  return { control, submitForm, isSending, problem };
}
