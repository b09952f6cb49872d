import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { signOut } from '@/stores/account/account';
import { listOnlyHere } from '@/stores/account/onlyHere';
import { useRecords } from '@/stores/records';

/** Signing out erases the account from this device, so it asks about what the server lacks. */
export default function SignOutRow() {
  const [onlyHere, setOnlyHere] = useState(null);

  function begin() {
    const found = listOnlyHere(useRecords.getState());
    if (found.length > 0) setOnlyHere(found);
    else signOut();
  }

  return (
    <>
      <Row
        icon="logout"
        title="Sign out"
        accessibilityHint="Also erases your records from this device"
        trailing={null}
        onPress={begin}
      />
      <Sheet
        visible={Boolean(onlyHere)}
        title="Only on this device"
        onClose={() => setOnlyHere(null)}
      >
        <View>
          {onlyHere?.map((line) => (
            <Row key={line.title} {...line} />
          ))}
        </View>
        <View style={styles.answers}>
          <Button onPress={() => signOut({ keepsUnsent: true })}>
            Keep here and sign out
          </Button>
          <Button mode="outlined" destructive onPress={() => signOut()}>
            Erase for good and sign out
          </Button>
          <Button mode="text" onPress={() => setOnlyHere(null)}>
            Stay signed in
          </Button>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ answers: { gap: SPACE.gap } });
