import { View } from 'react-native';
import { useSavedColleges } from '@/components/list/useSavedColleges';
import { openProfile } from '@/components/shared/college/openProfile';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import Section from '@/components/ui/layout/Section';
import { cityAndState } from '@/core/search/rowFigures';
import FirstFew from './FirstFew';

/** The colleges that a student has saved, under the interest that they gave each. */
export default function StudentList({ studentName }) {
  const groups = useSavedColleges('name');
  return (
    <Section title={`${studentName}’s list`}>
      {groups.length === 0 && (
        <Text tone="muted">
          Colleges appear here once {studentName} has saved one.
        </Text>
      )}
      {groups.map(({ interest: { id, label, icon }, colleges }) => (
        <View key={id} role="group" aria-label={label}>
          <GroupHeading title={label} icon={icon} count={colleges.length} />
          <FirstFew label={label} items={colleges}>
            {(college) => (
              <Row
                key={college.id}
                role="link"
                title={college.name}
                detail={cityAndState(college)}
                onPress={() => openProfile(college.id)}
              />
            )}
          </FirstFew>
        </View>
      ))}
    </Section>
  );
}
