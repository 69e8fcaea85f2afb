import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import type { User } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { useSaveProfile, type ProfileValues } from '@/hooks/profile/useSaveProfile';
import { createTextSchema, TEXT_LIMITS } from '@/lib/text';

import { AvatarField } from './AvatarField';

interface ProfileFormProps {
  user: User;
  submitLabel: string;
  onSaved: () => void;
}

function createProfileSchema(t: TFunction): ObjectSchema<ProfileValues> {
  return object({
    nickname: createTextSchema(TEXT_LIMITS.nickname, t),
    avatarUrl: string().nullable().defined(),
    photoUri: string().nullable().defined(),
  });
}

/** The body and footer of Edit profile and of Profile setup. */
export function ProfileForm({ user, submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { saveProfile, uploadProgress } = useSaveProfile();
  const form = useForm<ProfileValues>({
    resolver: yupResolver(createProfileSchema(t)),
    defaultValues: { nickname: user.nickname, avatarUrl: user.avatarUrl, photoUri: null },
  });
  const { control, setValue } = form;
  const [nickname, avatarUrl, photoUri] = useWatch({ control, name: ['nickname', 'avatarUrl', 'photoUri'] });
  const submission = useFormSubmission(form, { sendValues: saveProfile, onSaved });

  function handleRemovePhoto(): void {
    setValue('photoUri', null, { shouldDirty: true });
    setValue('avatarUrl', null, { shouldDirty: true });
  }

  return (
    <>
      <ScrollContent hasBottomBar>
        <Card>
          <AvatarField
            user={{ id: user.id, nickname: nickname.trim(), avatarUrl }}
            photoUri={photoUri}
            uploadProgress={uploadProgress}
            onPhotoPicked={(uri) => setValue('photoUri', uri, { shouldDirty: true })}
            onRemovePress={handleRemovePhoto}
          />
          <FormTextField
            control={control}
            name="nickname"
            label={t('profile.form.nickname')}
            maxCharacters={TEXT_LIMITS.nickname.maxLength}
            autoComplete="nickname"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Text size="small" tone="textSecondary">
            {t('profile.form.hint', TEXT_LIMITS.nickname)}
          </Text>
        </Card>
      </ScrollContent>
      <FormFooter label={submitLabel} submission={submission} />
    </>
  );
}
