import type { CheckedForm } from '@/hooks/useCheckedForm';
import type { FormContext, FormErrors, ItemForm } from '@/lib/board/itemForm';

/** What each part of the item editor works with. */
export interface ItemFormState {
  form: ItemForm;
  change: CheckedForm<ItemForm>['change'];
  context: FormContext;
  errors: FormErrors;
}
