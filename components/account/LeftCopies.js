import { useEffect } from 'react';
import { View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import {
  confirmErasure,
  useLeftCopies,
  watchLeftCopies,
} from '@/stores/account/leftCopies';

const appleStep = ({ appleGrantRemains }) =>
  appleGrantRemains
    ? ' Apple still lists this app: remove it in your Apple Account’s settings, under Sign in with Apple.'
    : '';

function whatHappened(copy) {
  const {
    standing,
    displayName: name,
    wasChosen,
    isEmpty,
    isFromOldRelease,
  } = copy;
  const ifHeld = (sentence) => (isEmpty ? '' : ` ${sentence}`);
  if (standing === 'deleted') {
    return `${name}’s account was deleted.${ifHeld('This device still holds a copy of it.')}${appleStep(copy)}`;
  }
  if (standing === 'unknown') {
    return `The server no longer has ${name}’s account, as happens when it is restored from an older backup.${ifHeld('Create an account here, and you can add the notes on this device to it.')}`;
  }
  if (isFromOldRelease) {
    return `${name} signed out here, and left notes that are kept for their next sign-in.`;
  }
  if (wasChosen) {
    return `This device is keeping what ${name} had not uploaded, for their next sign-in here.`;
  }
  // Until the server has answered, signing in again may not be possible.
  const advice = standing
    ? ' Sign in again to pick up where you left off.'
    : '';
  return `${name}, you were signed out.${ifHeld('What the server lacks is safe on this device.')}${advice}`;
}

/** Says what became of each account that has left something on this device. */
export default function LeftCopies() {
  const { copies, deletion } = useLeftCopies();
  useEffect(() => watchLeftCopies(), []);
  return (
    <>
      {deletion && (
        <Notice>
          Your account and everything in it have been deleted.
          {appleStep(deletion)}
        </Notice>
      )}
      {copies.map((copy) => (
        <View key={copy.id}>
          <Notice>{whatHappened(copy)}</Notice>
          {!copy.isEmpty && (
            <Button
              mode="text"
              destructive
              onPress={() => confirmErasure(copy)}
            >
              Erase this device’s copy
            </Button>
          )}
        </View>
      ))}
    </>
  );
}
