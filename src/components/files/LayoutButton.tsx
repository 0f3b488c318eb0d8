import { useSetting } from "../../hooks/useSettings";
import { IconButton } from "../Button";

export function LayoutButton({ setting }: { setting: "notesLayout" | "filesLayout" }) {
  const { value, onChange } = useSetting(setting);
  const other = value === "list" ? "grid" : "list";
  return <IconButton label={`Show as ${other}`} icon={`${other}-outline`} onPress={() => onChange(other)} />;
}
