import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import CollegePicker from '@/components/shared/college/CollegePicker';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { groupContacts } from '@/core/contacts';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useCatalogue } from '@/stores/catalogue';
import ContactCard from './ContactCard';
import { openContactForm, openScanner } from './openScanner';

const renderHeading = ({ section: { name, data } }) => (
  <GroupHeading title={name} count={data.length} style={styles.row} />
);

const renderContact = ({ item }) => (
  <ContactCard contact={item} style={styles.row} />
);

export default function ContactsScreen() {
  const byId = useCatalogue((state) => state.byId);
  const groups = groupContacts(
    useRecordsOf('contact'),
    (collegeId) => byId[collegeId]?.name ?? 'College'
  );
  const sections = groups.map(({ collegeId, name, contacts }) => ({
    key: collegeId,
    name,
    data: contacts,
  }));
  const [adding, setAdding] = useState(null);

  function openFor(college) {
    setAdding(null);
    (adding === 'card' ? openScanner : openContactForm)(college.id);
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        icon="document-scanner"
        onPress={() => setAdding('card')}
        style={styles.button}
      >
        Scan a card
      </Button>
      <Button
        mode="outlined"
        icon="add"
        onPress={() => setAdding('typed')}
        style={styles.button}
      >
        Add contact
      </Button>
    </View>
  );

  return (
    <View style={styles.screen}>
      {sections.length === 0 ? (
        <Page>
          <EmptyState
            icon="contacts"
            title="No contacts yet"
            message="Scan an admissions counselor’s card, and their details stay with that college."
          >
            {buttons}
          </EmptyState>
        </Page>
      ) : (
        <SectionList
          sections={sections}
          renderSectionHeader={renderHeading}
          renderItem={renderContact}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={buttons}
          contentContainerStyle={styles.list}
        />
      )}
      <CollegePicker
        visible={Boolean(adding)}
        title="Which college?"
        onPick={openFor}
        onClose={() => setAdding(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...READABLE_WIDTH, flex: 1 },
  list: { padding: SPACE.gutter },
  row: { marginTop: SPACE.wide },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  button: { flexGrow: 1 },
});
