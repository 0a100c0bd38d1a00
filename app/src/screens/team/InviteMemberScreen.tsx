import { INVITATION_DAYS } from '@vanbook/core/rules/invitations';
import type { ReactElement } from 'react';
import { FormPage, useAppForm } from '../../components/forms';
import { Callout, toast } from '../../components/ui';
import { useServerStatus } from '../../hooks/useServerStatus';
import type { ScreenProps } from '../../navigation/routes';
import { edit, newId } from '../../usecases/edit';
import { MemberFields, memberFieldsSchema } from './MemberFields';

export function InviteMemberScreen({
  navigation,
}: ScreenProps<'InviteMember'>): ReactElement {
  const status = useServerStatus();
  const form = useAppForm({
    schema: memberFieldsSchema,
    draft: 'invitation',
    defaults: { name: '', email: '', phone: '', role: 'crew' },
    async onSubmit(values) {
      await edit('member.invite', { ...values, id: newId() });
      navigation.goBack();
      toast(`${values.name} is invited`);
    },
  });
  return (
    <FormPage
      form={form}
      subtitle={`An invitation lasts ${INVITATION_DAYS} days.`}
      submitLabel="Send invitation"
    >
      {status?.mailSetUp === false && (
        <Callout
          tone="warning"
          message="This server cannot send email yet, so they will get no invitation. Whoever runs it can set up email, or give them a sign-in code."
        />
      )}
      <MemberFields form={form} />
    </FormPage>
  );
}
