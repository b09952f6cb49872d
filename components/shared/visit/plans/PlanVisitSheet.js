import DraftField from '@/components/shared/drafts/DraftField';
import SetAside from '@/components/shared/drafts/SetAside';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import CampusClockNote from '@/components/shared/visit/CampusClockNote';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import DateField from '@/components/ui/forms/DateField';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { calendarDate, clockTime } from '@/core/schemas/fields';
import { planForm } from '@/core/schemas/visitForms';
import { dayOf } from '@/core/timeZones';
import { clockFaceText, dayText, MINUTE_MS } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCampusZone } from '@/hooks/colleges/useCampusZone';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { useNow } from '@/hooks/screen/useNow';
import { planVisit } from '@/stores/actions/visits';

/** A draft can hold text that was never read as a day or a time. */
const unlessUnread = (schema, describe) => (value) =>
  schema.safeParse(value).success ? describe(value) : value;

function PlanForm({
  visible,
  collegeId,
  plan,
  suggestedDay = '',
  draftKey = DRAFTS.plan(plan?.id ?? collegeId),
  title = 'Plan a visit',
  saveLabel = 'Save plan',
  onSave = (values) => planVisit(collegeId, values),
  onClose,
}) {
  const name = useCollegeName(collegeId);
  const canEdit = useCanEdit();
  const zone = useCampusZone(collegeId);
  const now = useNow(MINUTE_MS);
  const today = dayOf(now, zone);

  async function save(values) {
    const isSaved = await onSave(values);
    if (isSaved) onClose();
    return isSaved;
  }

  const form = useDraftForm(
    draftKey,
    planForm(today, plan?.state === 'planned' ? plan.plannedDate : null),
    {
      plannedDate: plan?.plannedDate ?? suggestedDay,
      plannedTime: plan?.plannedTime ?? '',
      notes: plan?.notes ?? '',
    },
    save,
    ['plannedDate', 'plannedTime']
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form}>{saveLabel}</SubmitButton>}
    >
      <Text variant="titleSmall">{name}</Text>
      <DateField label="Date" min={today} {...form.field('plannedDate')} />
      <SetAside
        versions={form.setAside}
        name="plannedDate"
        describe={unlessUnread(calendarDate, dayText)}
      />
      <DateField
        label="Time (optional)"
        mode="time"
        {...form.field('plannedTime')}
      />
      <SetAside
        versions={form.setAside}
        name="plannedTime"
        describe={unlessUnread(clockTime, clockFaceText)}
      />
      <CampusClockNote zone={zone} day={form.values.plannedDate} now={now} />
      <DraftField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Where to park, who to meet, a link"
        multiline
      />
      {!plan && canEdit && <UsesLeft limit="visitPlan" />}
      {plan && form.hasDraft && (
        <Button mode="text" compact onPress={form.discardDraft}>
          Undo changes
        </Button>
      )}
    </Sheet>
  );
}

/**
 * Asks for a date, a time and notes, and plans a visit. To edit a `plan` or
 * propose one instead, give `onSave({plannedDate, plannedTime, notes})`, which
 * resolves to whether it saved.
 */
export default function PlanVisitSheet(props) {
  return useHasOpened(props.visible) ? <PlanForm {...props} /> : null;
}
