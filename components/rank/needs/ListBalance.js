import { useState } from 'react';
import { View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Chip from '@/components/ui/controls/Chip';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { balanceText, standingAt } from '@/core/needs/balance';
import { useCanEdit } from '@/hooks/account/useUser';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useDetailsOfColleges } from '@/hooks/colleges/useCollege';

const HEADING = { icon: 'straighten', title: 'Test scores and this list' };

function Opener({ asChip, detail, onPress }) {
  return asChip ? (
    <Chip icon={HEADING.icon} label="SAT, ACT" onPress={onPress} />
  ) : (
    <Row {...HEADING} detail={detail} onPress={onPress} />
  );
}

function Balance({ rows, aboutMe, asChip, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  // Sorted, so that a change of places reads nothing again.
  const ids = rows.map(({ college }) => college.collegeId).sort();
  const colleges = useDetailsOfColleges(ids).colleges.filter(
    (college) => college && !college.closed
  );
  if (colleges.length === 0) return null;
  const byId = new Map(colleges.map((college) => [college.id, college]));
  const balance = balanceText(colleges, aboutMe);

  return (
    <>
      <Opener
        asChip={asChip}
        detail={balance}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={HEADING.title}
        onClose={() => setIsOpen(false)}
      >
        {isOpen && <Text>{balance}</Text>}
        <Text variant="bodyMedium" tone="muted">
          Half of the first-years who sent a score fall in a college’s middle
          range. It is not a chance of admission.
        </Text>
        <View>
          {isOpen &&
            rows
              .filter(({ college }) => byId.has(college.collegeId))
              .map(({ college: { collegeId, name } }) => (
                <Row
                  key={collegeId}
                  title={name}
                  detail={standingAt(byId.get(collegeId), aboutMe)}
                />
              ))}
        </View>
        {onChange && (
          <Button mode="outlined" onPress={onChange}>
            Change my scores
          </Button>
        )}
      </Sheet>
    </>
  );
}

/** Where the student's test scores fall across the ranking's `rows`, in one sentence, or `asChip` that leads to it. */
export default function ListBalance({ rows, asChip }) {
  const [aboutMe] = useAboutMe();
  const [isAsking, setIsAsking] = useState(false);
  const ask = useCanEdit() ? () => setIsAsking(true) : undefined;
  return (
    <>
      {aboutMe.sat || aboutMe.act ? (
        <Balance rows={rows} aboutMe={aboutMe} asChip={asChip} onChange={ask} />
      ) : (
        ask && (
          <Opener
            asChip={asChip}
            detail="Add an SAT or ACT score to see where it falls."
            onPress={ask}
          />
        )
      )}
      <AboutMeSheet
        part="scores"
        visible={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
