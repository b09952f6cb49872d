import ChipGroup from '@/components/ui/controls/ChipGroup';
import { TEAM_LABELS } from '@/core/profile/aboutMe';
import { findSports, sportById } from '@/core/sports';
import NamePicker from './NamePicker';

const TEAM_CHOICES = [
  ...Object.entries(TEAM_LABELS).map(([id, label]) => ({
    id,
    label: `${label} team`,
  })),
  { id: null, label: 'Either' },
];

const COMMON = `basketball soccer track-and-field football volleyball baseball
  softball cross-country`
  .split(/\s+/)
  .map(sportById);

const suggest = (text) => ({ things: text.trim() ? findSports(text) : COMMON });

/** A NamePicker of one `sport`, given to `onSport` as an id or null, and then its `team`. */
export default function SportPicker({
  sport,
  team,
  onSport,
  onTeam,
  ...props
}) {
  const chosen = sportById(sport);
  return (
    <NamePicker
      label="Sport"
      noun="sport"
      placeholder={chosen ? 'Change sport' : 'Soccer, track, swimming…'}
      chosen={chosen ? [chosen] : []}
      most={1}
      suggest={suggest}
      onChange={([id = null], search) => onSport(id, search)}
      {...props}
    >
      {chosen && (
        <ChipGroup
          label="Team"
          options={TEAM_CHOICES}
          value={team ?? null}
          onChange={onTeam}
        />
      )}
    </NamePicker>
  );
}
