import { emailSchema, MAGIC_LINK_LIFETIME_MINUTES } from '@furrow/core';
import { useMutation } from '@tanstack/react-query';
import { MailCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestMagicLink } from '../../api/authApi';
import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm({ defaultValues: { email: '' } });
  const linkRequest = useMutation({ mutationFn: requestMagicLink });

  if (linkRequest.isSuccess) {
    return (
      <div className="flex flex-col gap-4 rounded-card border border-success/30 bg-card-glow from-glow-success/20 p-5">
        <div role="status">
          <h2 className="flex items-center gap-2.5 text-xl">
            <MailCheck className="text-success" />
            {t('signIn.sentTitle')}
          </h2>
          <p className="mt-2 text-secondary [overflow-wrap:anywhere]">
            {t('signIn.sentMessage', {
              email: linkRequest.variables,
              minutes: MAGIC_LINK_LIFETIME_MINUTES,
            })}
          </p>
        </div>
        <Button variant="secondary" onClick={linkRequest.reset}>
          {t('signIn.restart')}
        </Button>
      </div>
    );
  }

  return (
    <form
      noValidate
      onSubmit={handleSubmit(({ email }) => linkRequest.mutate(emailSchema.parse(email)))}
      className="flex flex-col gap-3"
    >
      <TextField
        type="email"
        autoComplete="email"
        label={t('signIn.email')}
        placeholder={t('signIn.placeholder')}
        error={formState.errors.email?.message}
        {...register('email', {
          validate: (email) => emailSchema.safeParse(email).success || t('signIn.invalidEmail'),
        })}
      />
      {linkRequest.isError && <Notice message={describeError(linkRequest.error)} />}
      <Button type="submit" isLoading={linkRequest.isPending}>
        {t('signIn.sendLink')}
      </Button>
      <p className="text-sm text-secondary">{t('signIn.hint')}</p>
    </form>
  );
}
