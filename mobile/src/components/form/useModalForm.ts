import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { messageOf } from '@/services/api/errors';

import { type SchemaForm, useSchemaForm } from './useSchemaForm';
import { showToast } from '../feedback/show-toast';
import { useCloseModal } from '../useCloseModal';

export interface ModalForm<Values extends FieldValues, Output> extends SchemaForm<Values, Output> {
  /** Closes the form without asking, says what was done, and then takes any next step. */
  finish: (message?: string, next?: () => void) => void;
  /** Asks first, then runs an action that needs no valid form. A failure shows in the form. */
  confirmThen: (question: Question, action: () => unknown) => Promise<void>;
}

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** A form on a screen of its own, which asks before it drops typed input. */
export function useModalForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, FieldValues>,
  defaultValues: Values,
): ModalForm<Values, Output> {
  const { confirm } = useDevice();
  const navigation = useNavigation();
  const close = useCloseModal();
  const form = useSchemaForm(schema, defaultValues);
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isFinished.current) leave();
    else void confirm(DISCARD_QUESTION).then((isConfirmed) => isConfirmed && leave());
  });

  function finish(message?: string, next?: () => void): void {
    isFinished.current = true;
    close(next);
    if (message) showToast(message);
  }

  async function confirmThen(question: Question, action: () => unknown): Promise<void> {
    if (!(await confirm(question))) return;
    try {
      await action();
    } catch (error) {
      form.setError('root', { message: messageOf(error) });
    }
  }

  return { ...form, finish, confirmThen };
}
