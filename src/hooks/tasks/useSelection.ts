import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** `ids` is null until selecting starts. Android's back button ends it. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [selecting])
  );

  return { ids, toggle, start: (first: string[] = []) => setIds(new Set(first)), end: () => setIds(null) };
}
