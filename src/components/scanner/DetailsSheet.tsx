import { useState } from "react";

import { attempt } from "../../hooks/feedback";
import { useCore } from "../../hooks/useCore";
import { changeSettings } from "../../hooks/useSettings";
import { MAX_FILE_NAME_LENGTH } from "../../services/files/fileLabels";
import { changeDetails, type DraftDetails } from "../../services/scanner/draftEdits";
import { DOC_TYPE_NAMES, expectedBytes, type Draft } from "../../services/scanner/drafts";
import type { DocType, ScanQuality } from "../../services/scanner/engine";
import { formatBytes, joinCaption } from "../../services/text";
import { Button } from "../Button";
import { Choice, type Option } from "../Choice";
import { Field } from "../Field";
import { FolderSelect } from "../files/FolderSelect";
import { Sheet } from "../Sheet";

type Props = { draft: Draft; onSave(): unknown; onClose(): void };

export const DOC_TYPES = Object.entries(DOC_TYPE_NAMES).map(([value, label]) => ({ value: value as DocType, label }));

const FORMATS: Option<Draft["format"]>[] = [
  { value: "pdf", label: "PDF" },
  { value: "images", label: "Images" }
];

const QUALITIES: Option<ScanQuality>[] = [
  { value: "small", label: "Small" },
  { value: "standard", label: "Standard" },
  { value: "high", label: "High" }
];

/** Each choice goes straight into the draft, so closing the sheet loses nothing. */
export function DetailsSheet({ draft, onSave, onClose }: Props) {
  const core = useCore();
  const [name, setName] = useState(draft.name);
  const change = (details: DraftDetails) => changeDetails(core, draft.id, details);

  function save() {
    onClose();
    return onSave();
  }

  return (
    <Sheet title="Scan details" onClose={onClose} action={<Button label="Save" onPress={save} />}>
      {/* A saved scan is renamed and moved from its own menu. */}
      {!draft.fileId && (
        <>
          <Field
            label="Name"
            placeholder={draft.defaultName}
            maxLength={MAX_FILE_NAME_LENGTH}
            value={name}
            onChange={(typed) => {
              setName(typed);
              void attempt(() => change({ name: typed }));
            }}
          />
          <FolderSelect scope="files" value={draft.folderId} onChange={(folderId) => change({ folderId })} />
        </>
      )}
      <Choice
        label="Type"
        hint={layoutHint(draft)}
        options={DOC_TYPES}
        value={draft.docType}
        onChange={(docType) => change({ docType })}
      />
      <Choice label="Save as" options={FORMATS} value={draft.format} onChange={(format) => change({ format })} />
      <Choice
        label="Quality"
        hint={sizeLabel(draft)}
        options={QUALITIES}
        value={draft.quality}
        onChange={(quality) => Promise.all([change({ quality }), changeSettings({ scanQuality: quality })])}
      />
    </Sheet>
  );
}

export function detailsCaption(draft: Draft) {
  return joinCaption(draft.format === "pdf" ? "PDF" : "Images", sizeLabel(draft), !draft.fileId && draft.folderName);
}

function sizeLabel(draft: Draft) {
  const bytes = expectedBytes(draft);
  return bytes === null ? "Working out the size" : `About ${formatBytes(bytes)}`;
}

function layoutHint({ format, docType, paper }: Draft) {
  if (format === "images") return "Each page is saved as its own picture.";
  if (docType === "idCard") return "Front and back share one sheet, at true size.";
  if (docType === "receipt") return "Each page is as long as its receipt.";
  return `Pages fit ${paper === "a4" ? "A4" : "Letter"} paper.`;
}
