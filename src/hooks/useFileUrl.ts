import { useEffect, useState } from "react";

import { openFileUrl } from "../platform/fileStore";

/** An address for showing or playing a stored file: undefined while it loads, null when there is no such file. */
export function useFileUrl(path: string | null) {
  const [loaded, setLoaded] = useState<{ path: string; url: string | null }>();

  useEffect(() => {
    if (!path) return;
    let current = true;
    const opening = openFileUrl(path).catch(() => null);
    void opening.then((file) => current && setLoaded({ path, url: file?.url ?? null }));
    return () => {
      current = false;
      void opening.then((file) => file?.release());
    };
  }, [path]);

  if (!path) return null;
  return loaded?.path === path ? loaded.url : undefined;
}
