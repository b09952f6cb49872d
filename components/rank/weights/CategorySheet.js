import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import Sheet from '@/components/ui/overlays/Sheet';
import { MAX_OWN_CATEGORIES } from '@/core/categories';
import { categoryForm, deletionText } from '@/core/ranking/ownCategories';
import { useForm } from '@/hooks/forms/useForm';
import { useCategories } from '@/hooks/records/useCategories';
import { useRanking } from '@/hooks/records/useRanking';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import {
  addCategory,
  deleteCategory,
  renameCategory,
} from '@/stores/actions/ranking';
import { askToConfirm, showToast } from '@/stores/ui/messages';

function DeleteButton({ category: { id, label }, onDeleted }) {
  const { colleges } = useRanking();
  const entries = useRecordsOf('entry');

  async function confirm() {
    const agreed = await askToConfirm({
      title: `Delete ${label}?`,
      message: deletionText(id, colleges, entries),
      confirmLabel: 'Delete category',
      destructive: true,
    });
    if (!agreed || !(await deleteCategory(id))) return;
    onDeleted();
    showToast(`${label} deleted`);
  }

  return (
    <Button mode="text" icon="delete-outline" destructive onPress={confirm}>
      Delete
    </Button>
  );
}

/**
 * Renames or deletes an own `category`. Without one it adds one, and gives
 * `onAdded` its id. Mount it to open it.
 */
export default function CategorySheet({ category, onAdded, onClose }) {
  const { all, byId } = useCategories();
  const others = all.filter(({ id }) => id !== category?.id);
  const ownCount = others.filter(({ isOwn }) => isOwn).length;

  async function add({ label }) {
    const id = await addCategory(label);
    if (!id) return;
    onClose();
    onAdded(id);
  }

  async function rename({ label }) {
    if (!byId[category.id])
      throw new Error('This category was deleted on another device.');
    if (label === category.label || (await renameCategory(category.id, label)))
      onClose();
  }

  const form = useForm(
    categoryForm(others),
    { label: category?.label ?? '' },
    category ? rename : add
  );

  if (!category && ownCount >= MAX_OWN_CATEGORIES && !form.isBusy) {
    return (
      <Sheet
        visible
        title="No room for another"
        onClose={onClose}
        footer={<Button onPress={onClose}>OK</Button>}
      >
        <Text>
          You can have up to {MAX_OWN_CATEGORIES} categories of your own. Delete
          one in Rank’s weights to make room.
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={category ? 'Edit category' : 'Your own category'}
      onClose={onClose}
      footer={
        <SubmitButton form={form}>{category ? 'Save' : 'Add'}</SubmitButton>
      }
    >
      {!category && (
        <Text variant="bodyMedium" tone="muted">
          Rate and weight it like any other. You can have up to{' '}
          {MAX_OWN_CATEGORIES}, and a linked parent sees their names.
        </Text>
      )}
      <TextField
        label="Name"
        hint={category ? undefined : 'Such as Nursing program or Marching band'}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('label')}
      />
      {category && <DeleteButton category={category} onDeleted={onClose} />}
    </Sheet>
  );
}
