import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { standingAt } from '@/core/needs/balance';
import { figureBehind } from '@/core/needs/needFigures';
import { needsText } from '@/core/needs/needs';
import { goneLabel } from '@/core/search/rowFigures';
import { useCanEdit } from '@/hooks/account/useUser';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useCatalogue } from '@/stores/catalogue';
import { useNeeds } from './useNeeds';

const VERDICTS = {
  met: { name: 'check-circle', tone: 'pro', word: 'Met' },
  missed: { name: 'cancel', tone: 'con', word: 'Missed' },
  unknown: { name: 'help-outline', tone: 'muted', word: 'Unknown' },
};

function Need({ verdict, label, figure }) {
  const { word, ...icon } = VERDICTS[verdict];
  return (
    <View role="listitem" style={styles.need}>
      <Icon {...icon} size={22} />
      <View style={styles.words}>
        <Text variant="labelMedium">
          {word}: {label}
        </Text>
        {figure && (
          <Text variant="bodyMedium" tone="muted">
            {figure}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Which needs a college meets, with the figure behind each, and where the student's test scores fall. */
export default function CollegeNeeds({ collegeId }) {
  const canEdit = useCanEdit();
  const [aboutMe] = useAboutMe();
  const meta = useCatalogue((state) => state.meta);
  const { college } = useCollegeDetails(collegeId);
  const judged = useNeeds().judgedOf(collegeId);
  const [isAsking, setIsAsking] = useState(false);
  const standing =
    college && (aboutMe.sat || aboutMe.act) && standingAt(college, aboutMe);
  if (college?.closed)
    return (
      <Notice>
        {goneLabel(college, meta)}, so no need is checked against it.
      </Notice>
    );

  const change = canEdit && (
    <Button
      mode="text"
      compact
      aria-label="Change my needs"
      onPress={() => setIsAsking(true)}
    >
      Change
    </Button>
  );
  return (
    <>
      {judged.count > 0 && (
        <Section title={needsText(judged)} action={change}>
          <View role="list" style={styles.needs}>
            {Object.keys(VERDICTS).flatMap((verdict) =>
              judged[verdict].map((need) => (
                <Need
                  key={need.label}
                  verdict={verdict}
                  label={need.label}
                  figure={college && figureBehind(need, college, aboutMe, meta)}
                />
              ))
            )}
          </View>
        </Section>
      )}
      {standing ? <Text variant="bodyMedium">{standing}</Text> : null}
      <AboutMeSheet
        part="needs"
        visible={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  needs: { gap: SPACE.gap },
  need: { flexDirection: 'row', gap: SPACE.gap },
  words: { flex: 1 },
});
