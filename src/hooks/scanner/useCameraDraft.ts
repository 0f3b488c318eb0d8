import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { recoverPickedPhotos } from "../../platform/gallery";
import { deviceLocale } from "../../platform/locale";
import { addRecoveredPhotos } from "../../services/scanner/draftEdits";
import { startDraft } from "../../services/scanner/draftLifecycle";
import { readDraft } from "../../services/scanner/drafts";
import { paperFor, type DocType } from "../../services/scanner/engine";
import { attempt } from "../feedback";
import { useCore } from "../useCore";
import { useQuery } from "../useQuery";
import { useSettings } from "../useSettings";
import { scanTools } from "./scanTools";

type Wish = { draftId?: string; docType?: DocType; folderId?: string };

/** The draft that the camera adds to. A new one is started, and noted in the route, unless the route names one. */
export function useCameraDraft({ draftId = "", docType, folderId }: Wish) {
  const core = useCore();
  const navigation = useNavigation<{ setParams(params: Wish): void }>();
  const query = useQuery(readDraft, draftId);

  const open = useEffectEvent(async () => {
    if (!draftId || !(await readDraft(core, draftId))) {
      const made = { quality: useSettings.getState().scanQuality, paper: paperFor(deviceLocale().region) };
      navigation.setParams({ draftId: await startDraft(core, { docType, folderId, ...made }) });
    }
    await addRecoveredPhotos(core, await recoverPickedPhotos());
    // Loaded while the user aims. If it fails, the first photo tries again and says so.
    scanTools.loadEngine().then(
      (engine) => engine.warmUp(),
      () => {}
    );
  });

  useEffect(() => void attempt(() => open()), []);

  return query.data?.id === draftId ? query.data : null;
}
