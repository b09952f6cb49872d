import SwitchRow from '@/components/ui/controls/SwitchRow';
import Notice from '@/components/ui/feedback/Notice';
import { describeAboutMe } from '@/core/profile/aboutMe';
import { useCanEdit } from '@/hooks/account/useUser';
import {
  selectDeviceAboutMe,
  selectStudentsAboutMe,
  shareAboutMe,
} from '@/stores/actions/aboutMe';
import { useRecords } from '@/stores/records';

export function WhereItGoes({ fields }) {
  const isStudent = useCanEdit();
  const students = useRecords(selectStudentsAboutMe);
  const onDevice = useRecords(selectDeviceAboutMe);
  const isOnlyHere = fields.some((field) => onDevice?.[field]);
  const shared = !isStudent && describeAboutMe(students ?? {});
  return (
    <>
      <Notice icon="lock-outline">
        {isOnlyHere ? 'So far this is only on this device.' : 'All optional.'}{' '}
        Saving keeps it in your account on the server, for all your devices.
        {!isStudent && ' Your student doesn’t see it.'}
        {isStudent && students?.isShared && ' Your parents see it.'}
      </Notice>
      {shared ? (
        <Notice icon="family-restroom">
          Your student shares {shared}. Yours fills in only what that leaves
          out.
        </Notice>
      ) : null}
    </>
  );
}

/** It acts at once, so that closing the form can't leave sharing on under a switch that is off. */
export function ShareSwitch() {
  const isShared = Boolean(useRecords(selectStudentsAboutMe)?.isShared);
  if (!useCanEdit()) return null;
  return (
    <SwitchRow
      title="Share with my parents"
      detail={
        isShared
          ? 'Linked parents see all that you save here, and your prices.'
          : 'Linked parents see none of this.'
      }
      value={isShared}
      onChange={shareAboutMe}
    />
  );
}
