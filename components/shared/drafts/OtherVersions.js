import { bothTexts } from '@/core/drafts';
import { entryTextProblem } from '@/core/visits/entries';
import { useUser } from '@/hooks/account/useUser';
import { joinVersions, keepOneVersion } from '@/stores/actions/versions';
import VersionBox from './VersionBox';

function OtherVersion({ place, version }) {
  const { type, record, field } = place;
  const user = useUser();
  const mayChoose =
    type === 'entry' ? user?.id === record.authorId : user?.role === 'student';
  const shown = record[field];
  const isContact = type === 'contact';
  const canJoin =
    !isContact && !entryTextProblem(record.kind, bothTexts(shown, version));
  const actions = [
    canJoin && ['Keep both', () => joinVersions(place, shown, version)],
    ['Use this', () => keepOneVersion(place, version, shown)],
    ['Drop this', () => keepOneVersion(place, shown, version)],
  ];
  return (
    <VersionBox
      testID="other-version"
      caption={`Edited on two devices. The other ${isContact ? field : 'version'}:`}
      actions={mayChoose ? actions : []}
    >
      {version}
    </VersionBox>
  );
}

/** The versions of a record's texts that a conflict has kept beside the ones shown. */
export default function OtherVersions({ type, record }) {
  return Object.entries(record?.otherVersions ?? {}).flatMap(
    ([field, versions]) =>
      versions.map((version) => (
        <OtherVersion
          key={`${field} ${version}`}
          place={{ type, record, field }}
          version={version}
        />
      ))
  );
}
