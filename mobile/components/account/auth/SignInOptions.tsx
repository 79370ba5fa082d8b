import type { SignInIntent } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEmailForm } from '../../../hooks/account/useEmailForm';
import { useAdapters } from '../../../hooks/useServices';
import { ControlledTextField } from '../../form/ControlledTextField';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { ProblemNotice } from './ProblemNotice';
import { ProviderButton } from './ProviderButton';

export function SignInOptions({ intent }: { intent: SignInIntent }): ReactElement {
  const { t } = useTranslation();
  const { identityProviders } = useAdapters();
  const { control, submitForm, isSending, problem } = useEmailForm(intent);

  return (
    <View className="gap-2">
      <ControlledTextField
        control={control}
        name="email"
        label={t('account.auth.email.label')}
        placeholder={t('account.auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {problem && <ProblemNotice problem={problem} />}
      <Button
        label={t(`account.auth.${intent}.sendLink`)}
        variant="accent"
        isLoading={isSending}
        onPress={submitForm}
      />
      {identityProviders.length > 0 && (
        <View className="flex-row items-center gap-3 px-2">
          <View className="h-px flex-1 bg-hairline" />
          <Text variant="footnote">{t('account.auth.providers.separator')}</Text>
          <View className="h-px flex-1 bg-hairline" />
        </View>
      )}
      {identityProviders.map((provider) => (
        <ProviderButton key={provider.name} provider={provider} intent={intent} />
      ))}
    </View>
  );
}
