import { DRAFTS } from '@/constants/StoredKeys';
import { readDraft, storedDraft } from '@/core/drafts';
import { firstTold } from '@/core/profile/aboutMe';
import { aboutMeAsTyped, aboutMeForm } from '@/core/schemas/aboutMeForm';
import { useCanEdit } from '@/hooks/account/useUser';
import { useFormOn } from '@/hooks/forms/useForm';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useAccount } from '@/stores/account/account';
import {
  saveAboutMe,
  selectDeviceAboutMe,
  selectParentsAboutMe,
  selectStudentsAboutMe,
} from '@/stores/actions/aboutMe';
import { useRecords } from '@/stores/records';

function useOwnAboutMe() {
  const students = useRecords(selectStudentsAboutMe);
  const parents = useAccount(selectParentsAboutMe);
  const onDevice = useRecords(selectDeviceAboutMe);
  return firstTold([useCanEdit() ? students : parents, onDevice]);
}

/** A form that saves just these `fields`. All of About me's sheets share one draft. */
export function useAboutMeForm(fields, onSaved) {
  const saved = aboutMeAsTyped(useOwnAboutMe());
  const [stored, store] = useKeptState(DRAFTS.aboutMe);
  const { edits } = readDraft(saved, stored);
  // Only touched fields are kept, so the rest follow another device.
  const keep = (kept) => store(storedDraft(saved, { edits: kept }));

  async function save(told) {
    if (!(await saveAboutMe(told))) return;
    const others = Object.entries(edits).filter(([name]) => !(name in told));
    keep(Object.fromEntries(others));
    onSaved(told);
  }

  return useFormOn(
    aboutMeForm.pick(Object.fromEntries(fields.map((name) => [name, true]))),
    { ...saved, ...edits },
    (name, value) => keep({ ...edits, [name]: value }),
    save
  );
}
