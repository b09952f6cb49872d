// The filters that ask what About me does, with the student's own answers a tap away.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import MajorPicker from '@/components/shared/aboutMe/MajorPicker';
import SportPicker from '@/components/shared/aboutMe/SportPicker';
import Button from '@/components/ui/controls/Button';
import Chip from '@/components/ui/controls/Chip';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import { SPACE } from '@/constants/Layout';
import { majorsOf, teamInWords } from '@/core/profile/aboutMe';
import { countOf } from '@/core/words';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';

const DISTANCES = [25, 50, 100, 250, 500];

/** `answers` are `{label, change}`. */
function OwnAnswers({ answers, onChange }) {
  if (answers.length === 0) return null;
  return (
    <View role="group" aria-label="From About me" style={styles.chips}>
      {answers.map(({ label, change }) => (
        <Chip
          key={label}
          icon="person-outline"
          label={label}
          onPress={() => onChange(change)}
        />
      ))}
    </View>
  );
}

function Major({ filters: { major }, aboutMe, isAlone, onChange }) {
  const meta = useCatalogue((state) => state.meta);
  const own = majorsOf(aboutMe, meta)
    .filter(({ id }) => id !== major)
    .map(({ id, label }) => ({ label, change: { major: id } }));
  return (
    <>
      <OwnAnswers answers={own} onChange={onChange} />
      <MajorPicker
        label={null}
        most={1}
        value={major ? [major] : []}
        suggestsAtOnce={isAlone}
        onChange={([id]) => onChange({ major: id })}
      />
    </>
  );
}

function Sport({ filters: { sport, team }, aboutMe, isAlone, onChange }) {
  const change = { sport: aboutMe.sport, team: aboutMe.team };
  const own =
    aboutMe.sport && aboutMe.sport !== sport
      ? [{ label: teamInWords(aboutMe), change }]
      : [];
  return (
    <>
      <OwnAnswers answers={own} onChange={onChange} />
      <SportPicker
        label={null}
        sport={sport}
        team={team}
        suggestsAtOnce={isAlone}
        onSport={(id) => onChange({ sport: id ?? undefined })}
        onTeam={(id) => onChange({ team: id })}
      />
    </>
  );
}

function Distance({
  filters: { miles },
  aboutMe: { zip, maxMiles },
  onChange,
}) {
  const [isAsking, setIsAsking] = useState(false);
  const options = [...new Set([...DISTANCES, maxMiles, miles])]
    .filter(Boolean)
    .sort((a, b) => a - b)
    .map((id) => ({ id, label: countOf(id, 'mile') }));
  return (
    <>
      {zip && (
        <ChipGroup
          label="Distance"
          options={[...options, { id: null, label: 'Any' }]}
          value={miles ?? null}
          onChange={(id) => onChange({ miles: id ?? undefined })}
        />
      )}
      <Button
        mode="outlined"
        compact
        icon="place"
        onPress={() => setIsAsking(true)}
        style={styles.home}
      >
        {zip ? `Change ZIP code (${zip})` : 'Add ZIP code'}
      </Button>
      <AboutMeSheet
        part="home"
        visible={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const CONTROLS = { major: Major, sport: Sport, miles: Distance };

export default function QuestionFilter({ filter, ...props }) {
  const [aboutMe] = useAboutMe();
  const Control = CONTROLS[filter.id];
  return <Control aboutMe={aboutMe} {...props} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gap },
  home: { alignSelf: 'flex-start', maxWidth: '100%' },
});
