import { FormPage } from '@/components/navigation/FormPage';
import { useLeaveForm } from '@/components/navigation/useLeaveForm';
import { Field } from '@/components/ui/Field';
import { useSaving } from '@/components/ui/useSaving';
import { Words } from '@/components/ui/Words';
import { saveProfile } from '@/store/settings';

import { BodyFields, useProfileForm } from './BodyFields';

export function ProfileEditor() {
  const { control, handleSubmit, formState } = useProfileForm();
  const { save, hasFailed } = useSaving();
  const leave = useLeaveForm(formState.isDirty);
  const submit = handleSubmit(async (values) => (await save(saveProfile(values))) && leave());
  return (
    <FormPage title="Profile" hasFailed={hasFailed} onSave={submit}>
      <Words tone="muted">Each detail is optional. Empty a field to remove it.</Words>
      <BodyFields control={control} />
      <Field
        control={control}
        name="currency"
        label="Currency"
        hint="A three-letter code. It relabels prices and converts nothing."
        autoCapitalize="characters"
      />
    </FormPage>
  );
}
