import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { hasErrorCode, RequestError } from '@/api/errors';
import { Card } from '@/components/common/Card';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SwitchRow } from '@/components/common/SwitchRow';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { useSaveRestArea } from '@/hooks/admin/useRestAreaRecords';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useToast } from '@/hooks/common/useToast';

import { createRestAreaSchema, parseValues, type RestAreaTextField, type RestAreaValues } from './restAreaValues';

const TEXT_FIELDS = {
  name: { autoCapitalize: 'words' },
  nameJa: {},
  nameKana: {},
  route: { autoCapitalize: 'words' },
  routeJa: {},
  lat: { inputMode: 'decimal' },
  lng: { inputMode: 'decimal' },
  id: { autoCapitalize: 'none', autoCorrect: false, keyboardType: 'ascii-capable' },
  sortOrder: { inputMode: 'numeric' },
  officialUrl: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url' },
} as const satisfies Record<RestAreaTextField, TextInputProps>;

function isTextField(name: string | undefined): name is RestAreaTextField {
  return name !== undefined && name in TEXT_FIELDS;
}

function getErrorField(error: unknown): RestAreaTextField | undefined {
  const field = error instanceof RequestError ? error.body.field : undefined;
  if (isTextField(field)) return field;
  return hasErrorCode(error, 'REST_AREA_EXISTS') ? 'id' : undefined;
}

interface RestAreaFormProps {
  isNew: boolean;
  defaultValues: RestAreaValues;
}

export function RestAreaForm({ isNew, defaultValues }: RestAreaFormProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { showToast } = useToast();
  const saveRestArea = useSaveRestArea(isNew);
  const form = useForm<RestAreaValues>({ resolver: yupResolver(createRestAreaSchema(t)), defaultValues });
  const submission = useFormSubmission(form, {
    sendValues: (values) => saveRestArea(parseValues(values)),
    getErrorField,
    onSaved() {
      showToast({ type: 'success', message: t('admin.editor.saved') });
      navigateBack();
    },
  });

  function renderField(name: RestAreaTextField): ReactElement {
    return (
      <FormTextField
        control={form.control}
        name={name}
        label={t(`admin.editor.fields.${name}.label`)}
        placeholder={t(`admin.editor.fields.${name}.placeholder`)}
        {...TEXT_FIELDS[name]}
      />
    );
  }

  return (
    <>
      <ScrollContent hasBottomBar>
        <SectionTitle>{t('admin.editor.sections.name')}</SectionTitle>
        <Card>
          {renderField('name')}
          {renderField('nameJa')}
          {renderField('nameKana')}
        </Card>
        <SectionTitle>{t('admin.editor.sections.location')}</SectionTitle>
        <Card>
          {renderField('route')}
          {renderField('routeJa')}
          {renderField('lat')}
          {renderField('lng')}
        </Card>
        <SectionTitle>{t('admin.editor.sections.listing')}</SectionTitle>
        <Card>
          {isNew && renderField('id')}
          {renderField('sortOrder')}
          {renderField('officialUrl')}
          <Controller
            control={form.control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                label={t('admin.editor.active')}
                description={t('admin.editor.activeDescription')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </Card>
      </ScrollContent>
      <FormFooter label={t('common.save')} submission={submission} />
    </>
  );
}
