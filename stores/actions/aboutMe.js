import { KEPT } from '@/constants/StoredKeys';
import { aboutMeEdit, stillOnlyHere } from '@/core/profile/aboutMeEdit';
import { SOLE_ID } from '@/core/recordTypes';
import { editAboutMe } from '@/lib/sync/operations/aboutMe';
import { updateUser, useAccount } from '@/stores/account/account';
import { keep, useRecords, write } from '@/stores/records';

/** The student's record. A parent's device has it only while it is shared. */
export const selectStudentsAboutMe = ({ records }) => records.aboutMe[SOLE_ID];

/** A parent's own, which comes with their account. */
export const selectParentsAboutMe = ({ user }) => user?.aboutMe;

/** Release 0.1.0 promised to keep this on the device, so only saving the form uploads it. */
export const selectDeviceAboutMe = ({ kept }) => kept[KEPT.aboutMe];

/** Saves these fields of the user's own. Resolves to whether it could. */
export async function saveAboutMe(told) {
  const account = useAccount.getState();
  const isParent = account.user.role === 'parent';
  const saved = isParent
    ? selectParentsAboutMe(account)
    : selectStudentsAboutMe(useRecords.getState());
  const onDevice = selectDeviceAboutMe(useRecords.getState());
  const fields = aboutMeEdit(saved, told, onDevice);
  if (fields) {
    if (!(await write(editAboutMe, fields))) return false;
    if (isParent) await updateUser({ aboutMe: { ...saved, ...fields } });
  }
  if (onDevice) keep(KEPT.aboutMe, stillOnlyHere(onDevice, told));
  return true;
}

export const shareAboutMe = (isShared) => write(editAboutMe, { isShared });
