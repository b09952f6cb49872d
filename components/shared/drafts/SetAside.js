import VersionBox from './VersionBox';

/**
 * What a draft held in the field `name` before something newer was saved there.
 * `versions` is a draft's `setAside`, and `describe` puts a choice into words.
 */
export default function SetAside({
  versions,
  name,
  canKeepBoth,
  describe = (text) => text.trim(),
}) {
  return versions
    .filter((version) => version.name === name)
    .map((version, index) => (
      <VersionBox
        key={index}
        testID="set-aside"
        caption="The saved version is above. Your draft had:"
        actions={[
          canKeepBoth && ['Keep both', version.keepBoth],
          ['Use draft', version.choose],
          ['Drop draft', version.discard],
        ]}
      >
        {describe(version.value)}
      </VersionBox>
    ));
}
