import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { attachRecording, deleteNote, EmptyNoteError, saveNote } from "../../services/notes/noteChanges";
import type { NoteInput } from "../../services/notes/noteInput";
import type { Take } from "../../services/notes/recording";
import { useCore } from "../useCore";
import { fieldErrorsOf } from "../useForm";

export type NoteEditing = ReturnType<typeof useNoteEditor>;

type Options = { id: string; initial: NoteInput; isNew: boolean };

const SAVE_WITHIN_MS = 400;

/** Holds a note while it is edited, and saves it as it changes, so that neither leaving nor a crash loses text. */
export function useNoteEditor({ id, initial, isNew }: Options) {
  const core = useCore();
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(initial);
  const [errors, setErrors] = useState<Record<string, string>>({});
  // What timers and listeners see, which may be ahead of the last render.
  const live = useRef({ values, saved, stored: !isNew, deleted: false });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** False, with the cause on show, when something could not be kept. Only `insist` complains of an empty note. */
  async function save({ insist = false } = {}) {
    clearTimeout(timer.current);
    timer.current = undefined;
    const note = live.current;
    const input = note.values;
    if (note.deleted || (input === note.saved && (note.stored || !insist))) return true;
    try {
      note.stored = await store(input, insist);
      note.saved = input;
      setSaved(input);
      setErrors({});
      return true;
    } catch (error) {
      setErrors(fieldErrorsOf(error));
      return false;
    }
  }

  async function store(input: NoteInput, insist: boolean) {
    try {
      await saveNote(core, id, input);
      return true;
    } catch (error) {
      if (!(error instanceof EmptyNoteError) || insist || !isNew) throw error;
      // A new note that is emptied again leaves nothing behind. An older one keeps its last text.
      await deleteNote(core, id);
      return false;
    }
  }

  function change(changes: Partial<NoteInput>) {
    live.current.values = { ...live.current.values, ...changes };
    setValues(live.current.values);
    timer.current ??= setTimeout(save, SAVE_WITHIN_MS);
  }

  useEffect(() => {
    const leaving = AppState.addEventListener("change", () => void save());
    return () => {
      leaving.remove();
      void save();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- save reads only refs and what is fixed for this note
  }, []);

  return {
    values,
    errors,
    dirty: values !== saved,
    change,
    save,
    field<Key extends keyof NoteInput>(key: Key) {
      return { value: values[key], onChange: (value: NoteInput[Key]) => change({ [key]: value }), error: errors[key] };
    },
    async attach(take: Take) {
      await save();
      if (live.current.deleted) return;
      await attachRecording(core, id, take);
      // A colour or folder chosen while the note was still empty has not been stored yet.
      change({});
      await save();
    },
    /** Gives up what could not be saved. */
    discard() {
      live.current.values = live.current.saved;
    },
    async remove() {
      live.current.deleted = true;
      await deleteNote(core, id).catch((error: unknown) => {
        live.current.deleted = false;
        throw error;
      });
    }
  };
}
