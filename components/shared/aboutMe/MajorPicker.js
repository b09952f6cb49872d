import { findMajors } from '@/core/majors/findMajors';
import { majorsOf, MOST_MAJORS } from '@/core/profile/aboutMe';
import { useCatalogue } from '@/stores/catalogue';
import NamePicker from './NamePicker';

/** A NamePicker of majors, whose `value` is their ids. */
export default function MajorPicker({ value, most = MOST_MAJORS, ...props }) {
  const meta = useCatalogue((state) => state.meta);

  function suggest(text) {
    const { majors, track } = findMajors(text, meta);
    return { things: majors, note: track?.note };
  }

  return (
    <NamePicker
      label={most > 1 ? `Majors (up to ${most})` : 'Major'}
      noun="major"
      placeholder="Nursing, CS, psych…"
      chosen={majorsOf({ majors: value }, meta)}
      most={most}
      suggest={suggest}
      {...props}
    />
  );
}
