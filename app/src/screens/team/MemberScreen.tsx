import type { Member } from '@vanbook/core/records/team';
import type { ReactElement } from 'react';
import { FormPage, useAppForm } from '../../components/forms';
import { NotHere } from '../../components/states/NotHere';
import { Columns, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { team } from '../../projections/crew/team';
import { edit } from '../../usecases/edit';
import { ComingJobs } from './ComingJobs';
import { MemberAccess } from './MemberAccess';
import { MemberFields, memberFieldsSchema } from './MemberFields';

function MemberForm({ member }: { member: Member }): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, email, phone, role } = member;
  const form = useAppForm({
    schema: memberFieldsSchema,
    draft: `member ${id}`,
    defaults: { name, email, phone, role },
    async onSubmit(_values, changed) {
      if (Object.keys(changed).length)
        await edit('member.update', { ...changed, id });
      navigation.goBack();
      toast('Saved');
    },
  });
  return (
    <FormPage
      width="detail"
      form={form}
      title={name}
      subtitle={email}
      submitLabel="Save"
    >
      <Columns even side={<ComingJobs memberId={id} />}>
        <MemberFields form={form} joined={!!member.authUserId} />
        <MemberAccess member={member} />
      </Columns>
    </FormPage>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const members = useProjection(team);
  const member = members?.find(({ id }) => id === route.params.memberId);
  if (member) return <MemberForm key={member.id} member={member} />;
  return (
    <NotHere
      noun="member"
      found={members && null}
      icon="person-outline"
      title="Nobody on the team has this link"
      message=""
    />
  );
}
