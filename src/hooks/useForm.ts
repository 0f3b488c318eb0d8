import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { InputError } from "../services/errors";
import { confirmDiscard, reportError } from "./feedback";

export type Form<Values> = ReturnType<typeof useForm<Values>>;

/** Holds what is typed. The rules live in the service: its `InputError` puts each message beside its field. */
export function useForm<Values>(initial: Values, draft?: Values | null) {
  const [values, setValues] = useState(draft ?? initial);
  const [saved, setSaved] = useState(initial);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [saving, setSaving] = useState(false);
  // Refs, because a second tap or a navigation can come before the next render.
  const submitting = useRef(false);
  const submitted = useRef<Values>(null);

  function change(changes: Partial<Values>) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => !((path.split(".")[0] ?? "") in changes)))
    );
  }

  /** Saves once however often it is tapped. On failure the form keeps its values and this gives false. */
  async function submit(save: (values: Values) => Promise<unknown>) {
    if (submitting.current) return false;
    submitting.current = true;
    setSaving(true);
    try {
      await save(values);
      submitted.current = values;
      setSaved(values);
      setErrors({});
      return true;
    } catch (error) {
      setErrors(fieldErrorsOf(error));
      return false;
    } finally {
      submitting.current = false;
      setSaving(false);
    }
  }

  return {
    values,
    errors,
    saving,
    dirty: JSON.stringify(values) !== JSON.stringify(saved),
    change,
    submit,
    /** Like `submit`, for a save that ends the form: a late second tap on the same values does nothing. */
    finish: async (save: (values: Values) => Promise<unknown>) => submitted.current !== values && submit(save),
    isSubmitted: () => submitting.current || submitted.current === values,
    /** The props that tie a field, picker or set of chips to one value. */
    field<Key extends keyof Values & string>(key: Key) {
      const onChange = (value: Values[Key]) => change({ [key]: value } as unknown as Partial<Values>);
      return { value: values[key], onChange, error: errors[key] };
    }
  };
}

/** The messages that belong beside fields. Any other failure is reported to the user instead. */
export function fieldErrorsOf(error: unknown) {
  if (error instanceof InputError) return error.fields;
  reportError(error);
  return {};
}

/** Asks before a screen is left with unsaved changes. */
export function useDiscardGuard(
  form: Pick<Form<unknown>, "dirty" | "isSubmitted">,
  onDiscard?: () => Promise<unknown>
) {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (!form.isSubmitted()) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.().catch(reportError);
    }
    navigation.dispatch(data.action);
  });
}
