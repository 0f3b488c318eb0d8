import { useFeedback, type TextRequest } from "../hooks/feedback";
import { useForm } from "../hooks/useForm";
import { describeError, InputError } from "../services/errors";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Field } from "./Field";
import { NoticeBar } from "./NoticeBar";
import { Text } from "./Text";

/** Draws what hooks/feedback asks for. It sits in the topmost sheet, which would otherwise cover it. */
export function FeedbackLayer({ noticeAt }: { noticeAt: "top" | "bottom" }) {
  const { notice, question, textRequest } = useFeedback();
  return (
    <>
      {notice && <NoticeBar notice={notice} edge={noticeAt} />}
      {textRequest && <TextDialog request={textRequest} />}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => question.answer(false)}
          buttons={
            <>
              {question.cancel !== null && (
                <Button label={question.cancel ?? "Cancel"} variant="plain" onPress={() => question.answer(false)} />
              )}
              <Button
                label={question.action}
                variant={question.destructive ? "danger" : "primary"}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          {question.message && <Text tone="muted">{question.message}</Text>}
        </Dialog>
      )}
    </>
  );
}

function TextDialog({ request }: { request: TextRequest }) {
  const form = useForm({ text: request.initial ?? "" });
  const close = () => useFeedback.setState({ textRequest: null });

  async function save() {
    const saved = await form.finish(({ text }) =>
      request.save(text).catch((error: unknown) => {
        throw new InputError({ text: describeError(error) });
      })
    );
    if (saved) close();
  }

  return (
    <Dialog
      title={request.title}
      onClose={close}
      buttons={
        <>
          <Button label="Cancel" variant="plain" onPress={close} />
          <Button label={request.action ?? "Save"} onPress={save} />
        </>
      }
    >
      <Field label={request.label} autoFocus selectTextOnFocus onSubmitEditing={save} {...form.field("text")} />
    </Dialog>
  );
}
