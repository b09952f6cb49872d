import { useState } from 'react';
import { View } from 'react-native';
import { useReaders } from '@/components/live/useReaders';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import CampusClockNote from '@/components/shared/visit/CampusClockNote';
import { openVisit } from '@/components/shared/visit/openVisit';
import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import DateField from '@/components/ui/forms/DateField';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { pastVisitForm } from '@/core/schemas/visitForms';
import { dayOf } from '@/core/timeZones';
import { findPlanAround } from '@/core/visits/states';
import { lengthText, MINUTE_MS } from '@/core/visits/times';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useForm } from '@/hooks/forms/useForm';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useNow } from '@/hooks/screen/useNow';
import { selectStartsPrivate } from '@/stores/actions/entries';
import { addPhotos } from '@/stores/actions/photos';
import { logPastVisit } from '@/stores/actions/visits';
import { currentTime, useRecords } from '@/stores/records';
import { askingToDiscard } from '@/stores/ui/messages';
import ChosenPhotos from './ChosenPhotos';

const LENGTHS = [30, 60, 120, 180, 240, 480].map((minutes) => ({
  id: minutes,
  label: lengthText(minutes * MINUTE_MS),
}));

/** Logs a visit that already happened, perhaps a `plan`, with photos from the library, and opens its recap. */
export default function LogVisitSheet({ collegeId, plan, onClose }) {
  const name = useCollegeName(collegeId);
  const zone = useCampusZone(collegeId);
  const now = useNow(MINUTE_MS);
  const visits = useRecordsOf('visit');
  const [uris, setUris] = useState([]);
  const readers = useReaders();
  const startsPrivate = useRecords(selectStartsPrivate);
  const [isPrivate, setIsPrivate] = useState(startsPrivate);

  async function save(times) {
    const visitId = await logPastVisit(collegeId, times, plan?.id);
    if (!visitId) return;
    onClose();
    openVisit(visitId);
    await addPhotos(visitId, uris, { private: isPrivate });
  }

  const form = useForm(
    pastVisitForm(currentTime, zone),
    {
      day: plan?.plannedDate ?? '',
      time: plan?.plannedTime ?? '10:00',
      minutes: 120,
    },
    save
  );

  return (
    <Sheet
      visible
      title="Log a past visit"
      onClose={askingToDiscard(
        'visit',
        form.isChanged || uris.length > 0,
        onClose
      )}
      footer={<SubmitButton form={form}>Save visit</SubmitButton>}
    >
      <Text variant="titleSmall">{name}</Text>
      <DateField label="Date" max={dayOf(now, zone)} {...form.field('day')} />
      <DateField label="Arrived at" mode="time" {...form.field('time')} />
      <CampusClockNote zone={zone} day={form.values.day} now={now} />
      {(plan || findPlanAround(visits, collegeId, form.values.day, 0)) && (
        <Text variant="bodyMedium" tone="muted">
          Your plan becomes this visit, and keeps its notes.
        </Text>
      )}
      <View>
        <Text variant="labelMedium" aria-hidden>
          Stayed about
        </Text>
        <ChipGroup
          label="Stayed about"
          options={LENGTHS}
          value={form.values.minutes}
          onChange={(minutes) => form.setValue('minutes', minutes)}
        />
      </View>
      <ChosenPhotos uris={uris} setUris={setUris} />
      {uris.length > 0 && (readers || startsPrivate) && (
        <SwitchRow
          title="Only me"
          detail={`${(!isPrivate && readers) || 'No parent'} will see these photos.`}
          value={isPrivate}
          onChange={setIsPrivate}
        />
      )}
      <UsesLeft limit="visitLog" />
    </Sheet>
  );
}
