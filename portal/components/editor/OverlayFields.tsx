import { OVERLAY_LIMITS } from '@furrow/core';
import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverlayForm } from '../../hooks/useOverlayForm';
import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

export function OverlayFields({
  form,
  children,
}: PropsWithChildren<{ form: OverlayForm }>): ReactElement {
  const { t } = useTranslation();
  const opacityId = useId();

  return (
    <form
      noValidate
      onSubmit={form.submitForm}
      className="flex flex-col gap-4 px-4 pt-4 md:gap-6 md:overflow-y-auto md:px-6 md:pt-2"
    >
      <p className="text-secondary max-md:text-sm">{t('editor.instructions')}</p>
      <div className="max-md:order-first">
        <div className="flex items-baseline justify-between">
          <label htmlFor={opacityId} className="field-label">
            {t('editor.opacity')}
          </label>
          <span className="text-sm font-bold tabular-nums">
            {t('editor.percent', { fraction: form.opacity })}
          </span>
        </div>
        <input
          id={opacityId}
          type="range"
          min={OVERLAY_LIMITS.minOpacity}
          max={1}
          step={0.05}
          className="-mb-3 block h-12 w-full cursor-pointer accent-accent"
          {...form.opacityField}
        />
      </div>
      <TextField
        label={t('editor.name')}
        autoComplete="off"
        error={form.nameError}
        {...form.nameField}
      />
      {children}
      <div className="sticky bottom-0 mt-auto flex flex-col gap-3 border-divider bg-sheet py-3 max-md:-mx-4 max-md:border-t max-md:px-4 md:pb-6">
        {form.isTooWide && <Notice tone="warning" message={t('editor.tooWide', OVERLAY_LIMITS)} />}
        {form.saveError && (
          <Notice title={t('editor.saveFailed')} message={describeError(form.saveError)} />
        )}
        <Button type="submit" isLoading={form.isSaving} disabled={form.isSaving || form.isTooWide}>
          {t('editor.save')}
        </Button>
      </div>
    </form>
  );
}
