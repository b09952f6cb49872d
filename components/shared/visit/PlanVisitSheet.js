import DraftField from '@/components/shared/drafts/DraftField';
import SetAside from '@/components/shared/drafts/SetAside';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import DateField from '@/components/ui/forms/DateField';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { planForm } from '@/core/schemas/visitForms';
import { dayOf, dayText, MINUTE_MS } from '@/core/visits/times';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { useNow } from '@/hooks/screen/useNow';
import { planVisit } from '@/stores/actions/visits';

function PlanForm({
  visible,
  collegeId,
  plan,
  draftKey = DRAFTS.plan(plan?.id ?? collegeId),
  title = 'Plan a visit',
  saveLabel = 'Save plan',
  onSave = (values) => planVisit(collegeId, values),
  onClose,
}) {
  const name = useCollegeName(collegeId);
  const canEdit = useCanEdit();
  const today = dayOf(useNow(MINUTE_MS));

  async function save(values) {
    const isSaved = await onSave(values);
    if (isSaved) onClose();
    return isSaved;
  }

  const form = useDraftForm(
    draftKey,
    planForm(today, plan?.plannedDate),
    { plannedDate: plan?.plannedDate ?? '', notes: plan?.notes ?? '' },
    save,
    ['plannedDate']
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
        describe={dayText}
      />
      <DraftField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Tour time, where to park, who to meet"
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
 * Asks for a date and notes, and plans a visit. To edit a `plan` or propose
 * one instead, give `onSave({plannedDate, notes})`, which resolves to whether
 * it saved.
 */
export default function PlanVisitSheet(props) {
  return useHasOpened(props.visible) ? <PlanForm {...props} /> : null;
}
