import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type Resolver } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { isRefusal, messageOf } from '../api/errors';
import { askFirst, showError } from '../stores/feedback';
import { useIsOnline } from './useConnection';

interface SaveFormOptions<Schema extends AnyObjectSchema, Result> {
  /** The same rules that the server applies. */
  schema: Schema;
  initial: { [Name in keyof Schema['__outputType']]?: Schema['__outputType'][Name] | string };
  /** `changed` holds only what the member edited: send it as the patch. */
  save(values: Schema['__outputType'], changed: Partial<Schema['__outputType']>): Promise<Result>;
  /** By default, goes back. */
  onSaved?(result: Result): void;
}

/** A form that shows each error by its field, and asks before unsaved text is left behind. */
export function useSaveForm<Schema extends AnyObjectSchema, Result>(
  options: SaveFormOptions<Schema, Result>,
) {
  type Values = Schema['__outputType'] & FieldValues;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [problem, setProblem] = useState<string | null>(null);
  const mayLeave = useRef(false);
  const form = useForm<Values>({
    resolver: yupResolver(options.schema) as Resolver<Values>,
    defaultValues: options.initial as DefaultValues<Values>,
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;

  usePreventRemove(isDirty, ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (mayLeave.current) navigation.dispatch(data.action);
    else void askFirst(question).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  /** Navigates with no question, as after a save or a delete. */
  function leave(go: () => void = () => navigation.goBack()): void {
    mayLeave.current = true;
    go();
  }

  async function save(values: Values): Promise<void> {
    setProblem(null);
    mayLeave.current = false;
    try {
      const changed = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
      const result = await options.save(values, changed as Partial<Values>);
      form.reset(form.getValues());
      const { onSaved } = options;
      leave(onSaved && (() => onSaved(result)));
    } catch (error) {
      const field = isRefusal(error) ? error.body.field : undefined;
      if (field && field in options.initial)
        form.setError(field as Path<Values>, { message: messageOf(error) });
      // A 403 may close this screen, so its reason must outlast it.
      else if (isRefusal(error) && error.status === 403) showError(error);
      else setProblem(messageOf(error));
    }
  }

  return {
    ...form,
    leave,
    /** Spread onto `<SaveButton>`. */
    saving: {
      problem,
      isPending: isSubmitting,
      isDisabled: !isOnline,
      onPress: () => void form.handleSubmit(save)(),
    },
  };
}
